import express, { Router, type RequestHandler } from "express";
import type { IncomingHttpHeaders } from "node:http";
import { setTimeout } from "node:timers/promises";

export interface ScriptedRoute {
  status?: number;
  headers?: Record<string, string>;
  body?: string;
  delayMs?: number;
}

export interface RecordedRequest {
  /** The path with its query string. */
  path: string;
  headers: IncomingHttpHeaders;
}

interface SiteState {
  routes: Map<string, ScriptedRoute>;
  requests: RecordedRequest[];
}

/** Returns the control endpoints that define test sites, and the handler that serves the sites. */
export function createScriptedSites(): { controlRouter: Router; serveSite: RequestHandler } {
  const sitesByHostname = new Map<string, SiteState>();

  const controlRouter = Router()
    .put("/sites/:name/routes", express.json({ limit: "50mb" }), (request, response) => {
      const hostname = `${request.params.name}.localhost`;
      const site: SiteState = sitesByHostname.get(hostname) ?? { routes: new Map(), requests: [] };
      sitesByHostname.set(hostname, site);
      site.routes.set(request.body.path, request.body.route);
      response.sendStatus(204);
    })
    .get("/sites/:name/requests", (request, response) => {
      response.json(sitesByHostname.get(`${request.params.name}.localhost`)?.requests ?? []);
    });

  const serveSite: RequestHandler = async (request, response, next) => {
    const site = sitesByHostname.get(request.hostname);
    site?.requests.push({ path: request.url, headers: request.headers });
    const route = site?.routes.get(request.url) ?? site?.routes.get(request.path);
    if (!route) return next();
    await setTimeout(route.delayMs ?? 0);
    response
      .status(route.status ?? 200)
      .set({ "cache-control": "no-cache", ...route.headers })
      .send(route.body ?? "");
  };

  return { controlRouter, serveSite };
}
