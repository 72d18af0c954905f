import express, { Router } from "express";
import { once } from "node:events";
import type { Server } from "node:http";

import { imageRouter } from "../illustrations/imageRouter";
import { createNewsroomRouter } from "../newsrooms/createNewsroomRouter";
import { NEWSROOMS } from "../newsrooms/newsrooms";
import { renderIndexPage } from "../newsrooms/renderPages";
import { PROVIDER_ROUTERS } from "../providers/providerRouters";
import { createScriptedSites } from "./scriptedSites";

/** Serves every sample host on loopback `port`, selected by the Host header. */
export async function startSampleServer(port: number): Promise<Server> {
  const { controlRouter, serveSite } = createScriptedSites();
  const indexRouter = Router().get("/", (request, response) => {
    response.send(renderIndexPage(request.socket.localPort ?? port));
  });
  const routersByHostname = new Map<string, Router>([
    ["127.0.0.1", controlRouter],
    ["localhost", indexRouter],
    ...Object.entries(PROVIDER_ROUTERS),
    ...NEWSROOMS.map(
      (newsroom) => [`${newsroom.name}.localhost`, createNewsroomRouter(newsroom)] as const,
    ),
  ]);

  const server = express()
    .use(serveSite, imageRouter, (request, response, next) => {
      const router = routersByHostname.get(request.hostname);
      return router ? router(request, response, next) : next();
    })
    .listen(port, "127.0.0.1");
  await once(server, "listening");
  return server;
}
