import { randomBytes } from "node:crypto";

import { FEED_CONTENT_TYPES, renderFeed } from "../../dev/newsrooms/renderFeed";
import { renderArticlePage, renderHomePage } from "../../dev/newsrooms/renderPages";
import type { Article, Newsroom } from "../../dev/newsrooms/types";
import type { RecordedRequest, ScriptedRoute } from "../../dev/sampleServer/scriptedSites";
import { getSampleUrl, PORTS } from "./environment";

/** A site on the sample server whose responses one test controls. */
export class ScriptedSite {
  private readonly name = `site-${randomBytes(5).toString("hex")}`;
  private readonly controlUrl = `http://127.0.0.1:${PORTS.samples}/sites/${this.name}`;
  private readonly articles = new Map<string, Article>();
  private readonly createdAt = Date.now();
  readonly url = getSampleUrl(this.name, "");
  readonly feedUrl = `${this.url}/feed`;
  readonly title: string;

  constructor(title?: string) {
    this.title = title ?? `Gazette ${this.name.slice(-5)}`;
  }

  getArticleUrl(article: Article): string {
    return `${this.url}/articles/${article.slug}`;
  }

  /** Adds `articles` to the feed and serves their pages. An existing slug is replaced. */
  async publishArticles(articles: Article[]): Promise<void> {
    for (const article of articles) this.articles.set(article.slug, article);
    const newsroom: Newsroom = {
      name: this.name,
      title: this.title,
      tagline: "Local news",
      language: "en",
      color: "#2F5D6B",
      feedFormat: "rss",
      hasFullTextFeed: false,
      articles: [...this.articles.values()],
    };
    const site = { newsroom, origin: this.url, now: this.createdAt };
    await Promise.all([
      this.setRoute("/", { body: renderHomePage(site) }),
      ...articles.map((article) =>
        this.setRoute(`/articles/${article.slug}`, { body: renderArticlePage(site, article) }),
      ),
    ]);
    await this.setRoute("/feed", {
      headers: { "content-type": FEED_CONTENT_TYPES.rss },
      body: renderFeed(site),
    });
  }

  /** Sets the response of `path`. The defaults are status 200, HTML, an empty body and no delay. */
  async setRoute(path: string, route: ScriptedRoute): Promise<void> {
    const response = await fetch(`${this.controlUrl}/routes`, {
      method: "PUT",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ path, route }),
    });
    if (!response.ok) throw new Error(`Setting route ${path} returned status ${response.status}.`);
  }

  /** Returns the requests that the site has received, oldest first. */
  async getRequests(): Promise<RecordedRequest[]> {
    const response = await fetch(`${this.controlUrl}/requests`);
    return response.json();
  }
}
