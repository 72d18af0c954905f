import archive from "./archive.json";
import article from "./article.json";
import browser from "./browser.json";
import common from "./common.json";
import devices from "./devices.json";
import keyboard from "./keyboard.json";
import library from "./library.json";
import mail from "./mail.json";
import navigation from "./navigation.json";
import onboarding from "./onboarding.json";
import paper from "./paper.json";
import papers from "./papers.json";
import purchase from "./purchase.json";
import reading from "./reading.json";
import search from "./search.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import sources from "./sources.json";
import storage from "./storage.json";
import widgets from "./widgets.json";

export const en = {
  archive,
  article,
  browser,
  common,
  devices,
  keyboard,
  library,
  mail,
  navigation,
  onboarding,
  paper,
  papers,
  purchase,
  reading,
  search,
  settings,
  sharing,
  sources,
  storage,
  widgets,
};
