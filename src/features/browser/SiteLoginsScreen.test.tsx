import CookieManager from "@preeternal/react-native-cookie-manager";
import { fireEvent, screen } from "@testing-library/react-native";
import { createTestServices } from "@test/createTestServices";
import { renderScreens } from "@test/renderScreens";
import { Platform } from "react-native";

import { listSiteSessions } from "@/database/repositories/siteSessions";
import { useHiddenWebViewJob } from "@/services/siteSessions/hiddenWebView";
import { rememberSiteSession } from "@/services/siteSessions/siteSessions";

import { SiteLoginsScreen } from "./SiteLoginsScreen";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("@preeternal/react-native-cookie-manager", () => ({
  getAllAsArray: jest.fn(),
  getAsArray: jest.fn(),
  clearByName: jest.fn(),
  clearAllStores: jest.fn(),
}));

let services;
let cookies;
let clearedOrigins;

function isSentTo(cookie, url) {
  const { hostname, pathname } = new URL(url);
  const isDomainMatch = cookie.domain.startsWith(".")
    ? `.${hostname}`.endsWith(cookie.domain)
    : hostname === cookie.domain;
  return isDomainMatch && pathname.startsWith(cookie.path);
}

// Plays the hidden WebView, which clears an origin's web storage.
useHiddenWebViewJob.subscribe(({ job }) => {
  if (!job) return;
  clearedOrigins.push(job.source.baseUrl);
  job.onMessage({ url: job.source.baseUrl, data: "cleared" });
});

beforeEach(async () => {
  clearedOrigins = [];
  cookies = [
    { name: "member", domain: ".atlas.example", path: "/" },
    { name: "login", domain: "id.atlas.example", path: "/account" },
    { name: "member", domain: "ledger.example", path: "/" },
  ];
  CookieManager.getAllAsArray.mockImplementation(async () => {
    if (Platform.OS === "android") throw new Error("not_supported");
    return cookies;
  });
  CookieManager.getAsArray.mockImplementation(async (url) =>
    cookies.filter((cookie) => isSentTo(cookie, url)),
  );
  CookieManager.clearByName.mockImplementation(async (url, name) => {
    cookies = cookies.filter((cookie) => cookie.name !== name || !isSentTo(cookie, url));
  });
  CookieManager.clearAllStores.mockImplementation(async () => (cookies = []));

  services = createTestServices();
  await rememberSiteSession(services.database, "https://www.atlas.example/essay", [
    "https://id.atlas.example/account/login",
    "https://ledger.example/",
  ]);
  await rememberSiteSession(services.database, "https://ledger.example/rates", []);
  renderScreens({ SiteLogins: SiteLoginsScreen }, services);
  await screen.findByText("atlas.example");
});

async function listDomains() {
  return (await listSiteSessions(services.database)).map(({ domain }) => domain);
}

async function answerForgetQuestion(answer) {
  fireEvent.press(screen.getByLabelText("Forget atlas.example"));
  await screen.findByText("Forget atlas.example?");
  fireEvent.press(screen.getAllByText(answer).at(-1));
}

test("forgetting a site deletes its cookies and storage, and no other site's", async () => {
  await answerForgetQuestion("Forget");
  await screen.findByText("Logged out of atlas.example");
  expect(cookies.map(({ domain }) => domain)).toEqual(["ledger.example"]);
  expect(clearedOrigins).toEqual(["https://www.atlas.example/", "https://id.atlas.example/"]);
  expect(await listDomains()).toEqual(["ledger.example"]);
});

test("cancelling the question keeps the login", async () => {
  await answerForgetQuestion("Cancel");
  expect(await listDomains()).toHaveLength(2);
  expect(cookies).toHaveLength(3);
});

test("a site stays listed when its cookies could not be deleted", async () => {
  CookieManager.clearByName.mockRejectedValue(new Error("not_supported"));
  await answerForgetQuestion("Forget");
  await screen.findByText(/couldn’t be removed/);
  expect(await listDomains()).toContain("atlas.example");
});

test("clearing all cookies forgets every site", async () => {
  fireEvent.press(screen.getByText("Clear all cookies"));
  fireEvent.press(await screen.findByText("Clear"));
  await screen.findByText("No site logins");
  expect(cookies).toEqual([]);
});
