import { DIRECTORY } from "./directory";
import type { Region } from "./regions";

export type ReadyMadePaper = {
  id: string;
  /** In the paper's own language; it is not translated. */
  name: string;
  language: string;
  /** Null for a paper about a topic or the whole world. */
  region: Region | null;
  sources: { title: string; feedUrl: string }[];
};

/** Sources are named by their directory title, so that a feed address is recorded once. */
export const READY_MADE_PAPERS: ReadyMadePaper[] = [
  {
    id: "africa-today",
    name: "Africa Today",
    language: "en",
    region: "africa",
    sources: getSources([
      "BBC News Africa",
      "Africanews",
      "The Africa Report",
      "The Conversation Africa",
      "Premium Times",
      "Daily Nation",
      "Daily Maverick",
      "MyJoyOnline",
      "Addis Standard",
      "Mada Masr",
    ]),
  },
  {
    id: "afrique-du-jour",
    name: "L’Afrique du jour",
    language: "fr",
    region: "africa",
    sources: getSources([
      "BBC News Afrique",
      "Africanews (français)",
      "Jeune Afrique",
      "Radio Okapi",
      "Le Quotidien",
      "leFaso.net",
      "Journal du Cameroun",
      "Linfodrome",
      "TelQuel",
      "TSA",
    ]),
  },
  {
    id: "europe-today",
    name: "Europe Today",
    language: "en",
    region: "europe",
    sources: getSources([
      "Politico Europe",
      "Euronews",
      "DW",
      "BBC News: UK",
      "Le Monde in English",
      "The Irish Times",
      "The Kyiv Independent",
    ]),
  },
  {
    id: "quotidien-francophone",
    name: "Le Quotidien francophone",
    language: "fr",
    region: "europe",
    sources: getSources([
      "Le Monde",
      "franceinfo",
      "Le Figaro",
      "RFI",
      "Le Temps",
      "Le Devoir",
      "Courrier international",
    ]),
  },
  {
    id: "north-america-today",
    name: "North America Today",
    language: "en",
    region: "northAmerica",
    sources: getSources([
      "NPR News",
      "PBS News",
      "ProPublica",
      "The Globe and Mail",
      "CBC News: World",
    ]),
  },
  {
    id: "america-latina-hoy",
    name: "América Latina hoy",
    language: "es",
    region: "latinAmerica",
    sources: getSources([
      "BBC News Mundo",
      "La Nación",
      "La Tercera",
      "La Silla Vacía",
      "El Comercio",
      "Reforma",
    ]),
  },
  {
    id: "middle-east-today",
    name: "Middle East Today",
    language: "en",
    region: "middleEast",
    sources: getSources([
      "Al Jazeera English",
      "Al-Monitor",
      "The Times of Israel",
      "+972 Magazine",
      "Naharnet",
      "Mada Masr",
    ]),
  },
  {
    id: "asia-pacific-today",
    name: "Asia-Pacific Today",
    language: "en",
    region: "asiaPacific",
    sources: getSources([
      "CNA",
      "The Hindu",
      "Dawn",
      "The Japan Times",
      "The Korea Herald",
      "Rappler",
      "ABC News (Australia)",
      "RNZ",
    ]),
  },
  {
    id: "world-report",
    name: "World Report",
    language: "en",
    region: null,
    sources: getSources([
      "BBC News: World",
      "The Guardian: World",
      "Al Jazeera English",
      "NPR: World",
      "DW",
      "France 24",
    ]),
  },
  {
    id: "science-and-technology",
    name: "Science & Technology",
    language: "en",
    region: null,
    sources: getSources([
      "Ars Technica",
      "MIT Technology Review",
      "Rest of World",
      "Quanta Magazine",
      "Science News",
      "Mongabay",
      "BBC News: Science & Environment",
    ]),
  },
  {
    id: "business-brief",
    name: "Business Brief",
    language: "en",
    region: null,
    sources: getSources([
      "BBC News: Business",
      "The Guardian: Business",
      "CNBC",
      "African Business",
      "The Economic Times",
    ]),
  },
];

function getSources(titles: string[]): ReadyMadePaper["sources"] {
  return titles.map((title) => {
    const entry = DIRECTORY.find((candidate) => candidate.title === title);
    if (entry === undefined) throw new Error(`The directory has no entry with title "${title}".`);
    return { title, feedUrl: entry.feedUrl };
  });
}
