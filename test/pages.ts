export const PAGE_URL = "https://gazette.example/city/tram";

export const PARAGRAPHS = [
  "The council voted on Tuesday to reopen the hill tram, which last carried passengers thirty years ago and has since stood behind a locked gate at the bottom of Mill Street, slowly losing its paint.",
  "Engineers who inspected the line in the autumn found the rails sound but the cable worn through in two places. A replacement has been ordered from the only foundry that still makes the right gauge.",
  "Residents of the upper town, many of them elderly, now climb four hundred steps or wait for a bus that comes once an hour. Several told the meeting that they had stopped going to the market at all.",
  "The first cars should run next summer, if the depot roof can be mended before the rains. A single ticket will cost the same as the bus, and children will travel free during the school holidays.",
];

export const STORY = `<div>${PARAGRAPHS.map((text) => `<p>${text}</p>`).join("")}</div>`;

/** Wraps `body` in the navigation, headline, sidebar and footer of an invented news site. */
export function createPage(body: string, { head = "", after = "" } = {}): string {
  return `<!doctype html><html><head><title>Hill tram to run again | Hill Gazette</title>${head}</head>
    <body><nav><a href="/">Front page</a> <a href="/city">City</a> <a href="/sport">Sport</a></nav>
    <main><article><h1>Hill tram to run again</h1>${body}</article>${after}</main>
    <aside><h2>Popular</h2><a href="/goats">Goats clear the railway cutting</a></aside>
    <footer><p>The Hill Gazette is published by its readers' cooperative.</p></footer></body></html>`;
}
