import { splitSentences } from "./sentences";

test.each([
  [["Dr. Obi met U.S. Senator J. Smith.", "Fares rose 2.5 percent."]],
  [["« Le pont est sûr. »", "M. Diop le confirme."]],
  [['"Is it safe?" she asked.', "Nobody knew."]],
  [["هل الجسر آمن؟", "نعم."]],
])("splits %j at spaces", (sentences) => {
  expect(splitSentences(sentences.join(" "))).toEqual(sentences);
});

test.each([
  [["大桥今天重新开放。", "市长说：“很安全。”", "居民很高兴！"]],
  [["ድልድዩ ተከፈተ።", "ሰዎች ተደሰቱ፡፡"]],
])("splits %j without spaces", (sentences) =>
  expect(splitSentences(sentences.join(""))).toEqual(sentences),
);
