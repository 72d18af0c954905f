export const REGIONS = [
  "africa",
  "europe",
  "northAmerica",
  "latinAmerica",
  "middleEast",
  "asiaPacific",
] as const;

export type Region = (typeof REGIONS)[number];

/** ISO 3166-1 alpha-2 codes, separated by spaces. */
const COUNTRY_CODES: Record<Region, string> = {
  africa:
    "AO BF BI BJ BW CD CF CG CI CM CV DJ DZ EG EH ER ET GA GH GM GN GQ GW KE KM LR LS LY MA MG " +
    "ML MR MU MW MZ NA NE NG RE RW SC SD SH SL SN SO SS ST SZ TD TG TN TZ UG YT ZA ZM ZW",
  europe:
    "AD AL AM AT AX AZ BA BE BG BY CH CY CZ DE DK EE ES FI FO FR GB GE GG GI GR HR HU IE IM IS " +
    "IT JE LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS RU SE SI SJ SK SM UA VA XK",
  northAmerica: "BM CA GL PM US",
  latinAmerica:
    "AG AI AR AW BB BL BO BQ BR BS BZ CL CO CR CU CW DM DO EC FK GD GF GP GT GY HN HT JM KN KY " +
    "LC MF MQ MS MX NI PA PE PR PY SR SV SX TC TT UY VC VE VG VI",
  middleEast: "AE BH IL IQ IR JO KW LB OM PS QA SA SY TR YE",
  asiaPacific:
    "AF AS AU BD BN BT CK CN FJ FM GU HK ID IN JP KG KH KI KP KR KZ LA LK MH MM MN MO MP MV MY " +
    "NC NP NR NU NZ PF PG PH PK PW SB SG TH TJ TL TM TO TV TW UZ VN VU WF WS",
};

const REGION_BY_COUNTRY_CODE = new Map(
  REGIONS.flatMap((region) => COUNTRY_CODES[region].split(" ").map((code) => [code, region])),
);

/** Returns the region of a country, or null when `countryCode` is absent or unknown. */
export function suggestRegion(countryCode: string | null | undefined): Region | null {
  return REGION_BY_COUNTRY_CODE.get(countryCode?.toUpperCase() ?? "") ?? null;
}
