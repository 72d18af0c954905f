/** Each language of the directory, named in that language. Hermes has no Intl.DisplayNames. */
const LANGUAGE_NAMES: Record<string, string> = {
  ar: "العربية",
  de: "Deutsch",
  en: "English",
  es: "español",
  fr: "français",
  it: "italiano",
  nl: "Nederlands",
  pl: "polski",
  pt: "português",
  so: "Soomaali",
  sv: "svenska",
  sw: "Kiswahili",
  tr: "Türkçe",
};

export function getLanguageName(language: string): string {
  return LANGUAGE_NAMES[language] ?? language;
}
