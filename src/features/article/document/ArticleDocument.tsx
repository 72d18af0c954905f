"use dom";

import "./page.css";
import "./header.css";
import "./footer.css";
import "./blocks.css";

import type { DOMProps } from "expo/dom";

import { Page } from "./Page";
import type { DocumentProps } from "./types";

/** Runs in a web view on phones and inline on the web. Nothing here may import react-native. */
export default function ArticleDocument(props: DocumentProps & { dom?: DOMProps }) {
  return <Page {...props} />;
}
