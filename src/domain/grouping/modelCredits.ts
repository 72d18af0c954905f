export interface ModelCredit {
  name: string;
  authors: string;
  license: string;
  url: string;
}

/** The licence of the two model files, which are an adaptation of the sources below. */
export const MODEL_LICENSE = {
  name: "CC BY-SA 4.0",
  url: "https://creativecommons.org/licenses/by-sa/4.0/",
};

export const MODEL_CREDITS: ModelCredit[] = [
  {
    name: "Wiktionary",
    authors: "English Wiktionary contributors; extracted by Matthias Buchmeier",
    license: "CC BY-SA 3.0",
    url: "https://github.com/open-dsl-dict/wiktionary-dict",
  },
  {
    name: "Open Multilingual Wordnet",
    authors: "Wiktionary contributors; Bond and Foster, 2013",
    license: "CC BY-SA 3.0",
    url: "https://github.com/omwn/omw-data",
  },
  {
    name: "Arabic WordNet",
    authors: "Alkhalifa and Elkateb, 2007; Abouenour, Bouzoubaa and Rosso, 2015",
    license: "CC BY-SA 3.0",
    url: "https://github.com/omwn/omw-data",
  },
  {
    name: "Princeton WordNet 3.0",
    authors: "Copyright 2006 Princeton University",
    license: "WordNet 3.0 licence",
    url: "https://wordnet.princeton.edu",
  },
  {
    name: "Wikidata titles",
    authors: "Wikidata contributors",
    license: "CC0",
    url: "https://github.com/open-dict-data/wikidict-en",
  },
  {
    name: "GATITOS",
    authors: "Jones, Caswell, Saxena and Firat, 2023",
    license: "CC BY 4.0",
    url: "https://github.com/google-research/url-nlp",
  },
  {
    name: "TICO-19",
    authors: "Anastasopoulos et al., 2020",
    license: "CC0; source sentences CC BY-SA 3.0 and 2.5, CC BY 4.0 or public domain",
    url: "https://github.com/tico-19/tico-19.github.io",
  },
  {
    name: "HornMT",
    authors: "The HornMT project",
    license: "CC BY 4.0",
    url: "https://github.com/asmelashteka/HornMT",
  },
  {
    name: "FrequencyWords",
    authors: "Hermit Dave, from OpenSubtitles 2018",
    license: "CC BY-SA 4.0",
    url: "https://github.com/hermitdave/FrequencyWords",
  },
  {
    name: "Unicode CLDR 48",
    authors: "Unicode, Inc.",
    license: "Unicode License v3",
    url: "https://cldr.unicode.org",
  },
  {
    name: "Stopwords ISO",
    authors: "Gene Diaz and contributors",
    license: "MIT",
    url: "https://github.com/stopwords-iso/stopwords-iso",
  },
];
