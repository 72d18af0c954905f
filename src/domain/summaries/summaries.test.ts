import { createParagraphs } from "@test/factories";

import { findAdditions } from "./findAdditions";
import { rankEarlierArticles } from "./rankEarlierArticles";
import { suggestKeywords } from "./suggestKeywords";
import { summarizeText } from "./summarizeText";

const TITLE = "Kessa Bridge reopens after flood repairs";
const PARAGRAPHS = [
  "The Kessa Bridge reopened to traffic on Monday after engineers finished repairing flood damage to its piers.",
  "A light drizzle fell while a brass band played near a row of food stalls.",
  "Engineers replaced two piers of the Kessa Bridge that the flood had undermined during the rainy season.",
  "He said that the wait had felt very long for everyone involved.",
  "Traders in Port Alder had relied on a ferry while the bridge was closed to traffic.",
  "The ferry will keep running at weekends until the council of Port Alder reviews the service.",
  "Heavy lorries must still cross the bridge one at a time, the council said.",
];
const ARTICLE = { blocks: createParagraphs(...PARAGRAPHS), language: "en" };

describe("summarizeText", () => {
  test("chooses the lead and another sentence on the subject", () => {
    const summary = summarizeText(ARTICLE.blocks, "en");
    expect(summary).toEqual([PARAGRAPHS[0], expect.stringMatching(/bridge|ferry/i)]);
  });

  test("returns nothing for a short text", () => {
    expect(summarizeText(createParagraphs(...PARAGRAPHS.slice(0, 3)), "en")).toEqual([]);
  });

  test.each([
    [
      "zh",
      [
        "凯萨大桥在洪水损毁的桥墩修复完成之后于星期一重新开放通车。",
        "工程师更换了大桥的两座桥墩并且加固了河床附近的基础结构。",
        "港口的商人在大桥关闭期间只能依靠渡轮运送蔬菜和其他货物。",
        "市议会表示渡轮服务将在周末继续运营直到明年春天再作评估。",
      ],
    ],
    [
      "ar",
      [
        "أعيد افتتاح جسر كيسا أمام حركة المرور بعد إصلاح أضرار الفيضان التي لحقت بأعمدته.",
        "استبدل المهندسون عمودين من أعمدة الجسر بعد أن جرف الفيضان التربة تحتهما في الشتاء.",
        "اعتمد التجار في الميناء على العبارة لنقل الخضار والبضائع طوال فترة إغلاق الطريق.",
        "أعلن المجلس البلدي أن العبارة ستواصل رحلاتها في عطلة الأسبوع حتى الربيع المقبل.",
      ],
    ],
    [
      "am",
      [
        "የኬሳ ድልድይ በጎርፍ የደረሰበት ጉዳት ከተጠገነ በኋላ ሰኞ ዕለት ለትራፊክ እንደገና ክፍት ሆኗል።",
        "መሐንዲሶች በክረምት ወቅት ጎርፍ ያዳከማቸውን ሁለት ትላልቅ ምሰሶዎች በአዲስ መተካታቸውን ዛሬ ጠዋት ገልጸዋል።",
        "በወደቡ የሚገኙ ነጋዴዎች መንገዱ ተዘግቶ በቆየበት ጊዜ አትክልት እና ሸቀጦችን በጀልባ ሲያጓጉዙ ቆይተዋል።",
        "የከተማው ምክር ቤት የጀልባ አገልግሎቱ እስከ መጪው ዓመት ድረስ በሳምንቱ መጨረሻ እንደሚቀጥል አስታውቋል።",
      ],
    ],
  ])("extracts two different sentences in %s", (language, sentences) => {
    const summary = summarizeText(createParagraphs(...sentences, ...sentences), language);
    expect(summary).toEqual([sentences[0], expect.stringMatching(sentences.slice(1).join("|"))]);
  });
});

describe("findAdditions", () => {
  const FACT =
    "Repairs to the bridge cost 14 million shillings, lent by the Coastal Development Bank.";
  const createVersion = (text, overrides = {}) => ({
    id: "other",
    sourceName: "Coast Courier",
    language: "en",
    blocks: createParagraphs(text),
    ...overrides,
  });

  test("attributes a sentence with a new fact", () => {
    expect(findAdditions(ARTICLE, [createVersion(FACT)])).toEqual([
      { itemId: "other", sourceName: "Coast Courier", text: FACT },
    ]);
  });

  test("shows a fact once when two versions have it", () => {
    const versions = [createVersion(FACT), createVersion(FACT, { id: "third" })];
    expect(findAdditions(ARTICLE, versions)).toHaveLength(1);
  });

  test.each([
    [
      "a paraphrase",
      "Traffic returned to the Kessa Bridge once engineers had repaired the flood damage.",
    ],
    [
      "another subject",
      "Subscribers to the Coast Courier receive 12 glossy magazines and a cotton bag.",
    ],
    [
      "a sentence that needs its context",
      "He valued the bridge repairs at 14 million shillings, citing Coastal Bank.",
    ],
  ])("rejects %s", (_name, text) => {
    expect(findAdditions(ARTICLE, [createVersion(text)])).toEqual([]);
  });

  test("skips a version in another language", () => {
    expect(findAdditions(ARTICLE, [createVersion(FACT, { language: "fr" })])).toEqual([]);
  });
});

describe("suggestKeywords", () => {
  test("puts the story's name first and keeps names whole", () => {
    const keywords = suggestKeywords(TITLE, PARAGRAPHS.join("\n"), "en");
    expect(keywords[0]).toBe("Kessa Bridge");
    expect(keywords).toContain("Port Alder");
  });

  test("uses the title when there is no text", () => {
    expect(suggestKeywords("Ferry strike in the harbour", "", "en")).toEqual([
      "Ferry",
      "strike",
      "harbour",
    ]);
  });
});

describe("rankEarlierArticles", () => {
  const current = { title: TITLE, text: PARAGRAPHS.join("\n"), language: "en", publishedAt: 10 };
  const closure = {
    title: "Flood closes Kessa Bridge",
    text: "Engineers closed the Kessa Bridge to traffic after a flood undermined its piers. A ferry will serve Port Alder.",
    language: "en",
    publishedAt: 1,
  };
  const football = {
    ...closure,
    title: "Port Alder win the cup",
    text: "A late header gave Port Alder the cup, and supporters marched across the bridge singing until midnight.",
  };

  test("keeps earlier coverage and rejects a shared place name", () => {
    expect(rankEarlierArticles(current, [football, closure])).toEqual([closure]);
  });

  test("rejects a later article", () => {
    expect(rankEarlierArticles(current, [{ ...closure, publishedAt: 11 }])).toEqual([]);
  });

  test("shows copies of one article once", () => {
    expect(rankEarlierArticles(current, [closure, { ...closure }])).toHaveLength(1);
  });
});
