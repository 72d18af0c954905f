import express, { Router, type Request } from "express";

import { DAY } from "@/domain/time";

import { getOrigin } from "../sampleServer/getOrigin";
import { getSampleTime } from "../sampleServer/sampleClock";
import { FEED_CONTENT_TYPES, renderFeed } from "./renderFeed";
import { renderArticlePage, renderHomePage, renderLoginPage } from "./renderPages";
import { SUBSCRIBER_LOGIN } from "./subscriberLogin";
import type { Newsroom, Site } from "./types";

const SESSION_DURATION = 30 * DAY;

export function createNewsroomRouter(newsroom: Newsroom): Router {
  const getSite = (request: Request): Site => ({
    newsroom,
    origin: getOrigin(request),
    now: getSampleTime(),
  });
  const findArticle = (slug: unknown) => newsroom.articles.find((article) => article.slug === slug);

  return Router()
    .get("/", (request, response) => response.send(renderHomePage(getSite(request))))
    .get("/feed", (request, response) => {
      if (newsroom.isFeedFailing) return response.sendStatus(500);
      response.type(FEED_CONTENT_TYPES[newsroom.feedFormat]).send(renderFeed(getSite(request)));
    })
    .get("/articles/:slug", (request, response, next) => {
      const article = findArticle(request.params.slug);
      if (!article) return next();
      const isSubscriber = request.headers.cookie?.includes("subscriber=active");
      response.send(renderArticlePage(getSite(request), article, isSubscriber));
    })
    .get("/login", (request, response) => response.send(renderLoginPage(getSite(request), false)))
    .post("/login", express.urlencoded(), (request, response) => {
      const { email, password } = request.body ?? {};
      if (email !== SUBSCRIBER_LOGIN.email || password !== SUBSCRIBER_LOGIN.password) {
        return response.status(401).send(renderLoginPage(getSite(request), true));
      }
      const article = findArticle(request.query.article);
      response
        .cookie("subscriber", "active", { httpOnly: true, maxAge: SESSION_DURATION })
        .redirect(303, article ? `/articles/${article.slug}` : "/");
    });
}
