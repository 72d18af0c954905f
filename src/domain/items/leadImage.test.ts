import { selectLeadImage } from "./leadImage";

const FIGURE = { type: "figure", url: "https://a.example/quay.jpg", alt: "", caption: [] };

test.each(["site-logo.png", "og-image.png?v=2", "fb_share_ogp.jpg", "opengraph_default.png"])(
  "the body's image replaces the site graphic %s",
  (fileName) => {
    expect(selectLeadImage([`https://a.example/${fileName}`], [FIGURE])).toBe(FIGURE.url);
  },
);

test.each(["sites/default/files/ferry.jpg", "ferry_social.jpg", "silicon.jpg", "hqdefault.jpg"])(
  "the declared photo %s is kept",
  (path) => {
    const url = `https://a.example/${path}`;
    expect(selectLeadImage([null, url], [FIGURE])).toBe(url);
  },
);
