import punycode from "punycode.js";
import { getDomain } from "tldts";

import { createStableId } from "./hashing";

/** Matches URLs that the WHATWG parser, which is slow without a JIT, would return unchanged. */
const CANONICAL_URL_PATTERN =
  /^https?:\/\/(?:[a-z\d]+(?:-[a-z\d]+)*\.)+[a-z]+(?:\/(?!\.|%2[eE])[\w.~%+,:;=@!$&()*-]*)+(?:\?[\w.~%+,:;=@!$&()*/?-]*)?(?:#[\w.~%=&/-]*)?$/;
const URL_PARTS_PATTERN = /^([^?#]*)(?:\?([^#]*))?(?:#(.*))?$/s;
const TRACKING_PARAMETER_PATTERN =
  /^(?:(?:utm|mtm|pk|hsa|itm)_\w+|at_(?:medium|campaign\w*|custom\d|link_\w+|format|ptr_name|bbc_team)|ns_(?:campaign|mchannel|source|linkname|fee)|fbclid|gclid|dclid|gbraid|wbraid|msclkid|twclid|ttclid|yclid|igshid|igsh|mc_cid|mc_eid|mkt_tok|_hsenc|_hsmi|_ga|_gl|wt_mc|wt\.mc_id|xtor|ocid|ncid|cmpid|smid|ref_src|echobox|traffic_source)(?:=|$)|^(?:source|ref|from|src|origin|cmp|mod|maca|ito)=[\w-]*rss/i;
const TRACKING_FRAGMENT_PATTERN = /^(?:tk\.|:~:text=)/;
/** Hosts that give each author a subdomain and are absent from the Public Suffix List. */
const AUTHOR_SUBDOMAIN_HOSTS = new Set([
  "substack.com",
  "wordpress.com",
  "medium.com",
  "tumblr.com",
  "ghost.io",
  "beehiiv.com",
  "micro.blog",
  "typepad.com",
]);

/** Resolves `reference` against `baseUrl`. Returns null unless the result is an HTTP(S) URL. */
export function resolveUrl(reference: string, baseUrl?: string | null): string | null {
  const trimmedReference = reference.trim();
  if (trimmedReference === "") return null;
  if (CANONICAL_URL_PATTERN.test(trimmedReference)) return trimmedReference;
  try {
    const url = new URL(trimmedReference, baseUrl || undefined);
    if (url.protocol !== "http:" && url.protocol !== "https:") return null;
    // Expo's URL class keeps a Unicode host name, so ids would differ between phone and browser.
    if (/[^ -~]/.test(url.hostname))
      url.hostname = punycode.toASCII(url.hostname.normalize("NFKC"));
    return url.href;
  } catch {
    return null;
  }
}

/** Removes the invisible characters, quotes and brackets that copying and pasting adds. */
export function trimAddress(input: string): string {
  return input
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "")
    .trim()
    .replace(/^[<"'“‘«]\s*(.*?)[>"'”’»]$/s, "$1")
    .trim();
}

/** Returns true when `input` names the HTTP or HTTPS scheme itself. */
export function hasHttpScheme(input: string): boolean {
  return /https?:\/\//i.test(input.split("?", 1)[0] ?? "");
}

/**
 * Converts a typed or pasted address to an HTTP(S) URL, with HTTPS as the default scheme. Returns
 * null when `input` has no plausible host name, or contains credentials as an email address does.
 */
export function normalizeAddress(input: string): string | null {
  const trimmedInput = trimAddress(input);
  // Share sheets put the page title before the URL.
  const address = (/\s(https?:\/\/\S+)$/i.exec(trimmedInput)?.[1] ?? trimmedInput)
    .replace(/^(?:feed|rss|web\+feed):(?:\/\/)?/i, "")
    .replace(/^(https?)(?:\s*:\s*\/*|\/\/)\s*/i, "$1://")
    .replace(/^((?:https?:\/\/)?[^/?#]*)/i, (origin) => origin.replace(/ ?\. ?/g, ".").trim());
  const hasScheme = /^[a-z][a-z\d+.-]*:\/\//i.test(address);
  const href = resolveUrl(hasScheme ? address : `https://${address.replace(/^\/\//, "")}`);
  if (href === null) return null;

  const url = new URL(href);
  url.hostname = url.hostname.replace(/\.$/, "");
  const isHostName = /^(?:[\w-]+\.)+[\w-]+$|^localhost$|^\[/.test(url.hostname);
  const isBareNumber = /^[\d.]+$/.test(url.hostname) && !address.includes(url.hostname);
  if (!isHostName || isBareNumber || url.username !== "" || url.password !== "") return null;
  url.hash = "";
  return url.href;
}

/** Removes tracking parameters. The remaining parameters keep their order and encoding. */
export function cleanUrl(url: string): string {
  if (!url.includes("?") && !url.includes("#")) return url;
  const [, path = url, query = "", fragment = ""] = URL_PARTS_PATTERN.exec(url) ?? [];
  const cleanQuery = query
    .split("&")
    .filter((parameter) => parameter !== "" && !TRACKING_PARAMETER_PATTERN.test(parameter))
    .join("&");
  const isFragmentKept =
    fragment !== "" &&
    !TRACKING_PARAMETER_PATTERN.test(fragment) &&
    !TRACKING_FRAGMENT_PATTERN.test(fragment);
  return path + (cleanQuery && `?${cleanQuery}`) + (isFragmentKept ? `#${fragment}` : "");
}

/** Returns the cleaned URL without its scheme, "www." prefix and trailing slash. */
export function getUrlKey(url: string): string {
  return cleanUrl(url)
    .replace(/^https?:\/\/(?:www\.)?/i, "")
    .replace(/^([^?#]*?)\/(?=[?#]|$)/, "$1");
}

export function createItemId(url: string): string {
  return createStableId("item", getUrlKey(url));
}

export function createSourceId(url: string): string {
  return createStableId("source", getUrlKey(url));
}

/** Returns the lower-case host name of an absolute URL, without its "www." prefix. */
export function getDisplayHost(url: string): string {
  const hostname = /^[a-z]+:\/\/(?:[^/?#]*@)?(\[[^\]]*\]|[^/?#:]*)/i.exec(url)?.[1] ?? url;
  return hostname.toLowerCase().replace(/^www\./, "");
}

/** Returns the registrable domain of `url`, or the author's subdomain on a publishing platform. */
export function getNewsroomKey(url: string): string {
  const hostname = getDisplayHost(url);
  const domain = getDomain(hostname, { allowPrivateDomains: true, extractHostname: false });
  if (domain === null) return hostname;
  return AUTHOR_SUBDOMAIN_HOSTS.has(domain) ? hostname.split(".").slice(-3).join(".") : domain;
}
