import { escapeUTF8 } from "entities";
import { Router, type Request, type Response } from "express";

import { getOrigin } from "../sampleServer/getOrigin";
import { getPastDate } from "../sampleServer/sampleClock";
import { getImageUrl, RATE_LIMITED_ACCOUNT, sendRateLimit } from "./replies";
import { findVideo, findVideoChannel, type VideoChannel } from "./videoChannels";

const FEED_ITEM_LIMIT = 20;

/** Calls `sendChannel` with the channel `name`, or sends the 404 or 429 reply for that name. */
function replyWithChannel(
  response: Response,
  name: unknown,
  sendChannel: (channel: VideoChannel) => void,
): void {
  const channel = findVideoChannel(name);
  if (channel) sendChannel(channel);
  else if (name === RATE_LIMITED_ACCOUNT) sendRateLimit(response, "Too many requests");
  else response.status(404).json({ status: 404, detail: "Video channel not found" });
}

function renderChannelFeed(request: Request, channel: VideoChannel): string {
  const origin = getOrigin(request);
  const items = channel.videos.slice(0, FEED_ITEM_LIMIT).map(
    (video) => `<item><title>${escapeUTF8(video.title)}</title>
<link>${origin}/w/${video.id}</link><guid>${origin}/w/${video.id}</guid>
<pubDate>${getPastDate(video.ageMinutes).toUTCString()}</pubDate>
<description>${escapeUTF8(video.description)}</description>
<content:encoded><![CDATA[<p>${video.description}</p>]]></content:encoded>
<media:embed url="${origin}/videos/embed/${video.id}"/>
<media:thumbnail url="${getImageUrl(request, video.imageName)}"/></item>`,
  );
  return `<?xml version="1.0" encoding="utf-8"?>
<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/" xmlns:media="http://search.yahoo.com/mrss/">
<channel><title>${channel.title}</title><link>${origin}/c/${channel.name}/videos</link>
<generator>PeerTube - ${origin}</generator>${items.join("\n")}</channel></rss>`;
}

export const peertubeRouter = Router()
  .get("/feeds/videos.xml", (request, response) => {
    const name = request.query.videoChannelName ?? request.query.accountName;
    replyWithChannel(response, name, (channel) =>
      response.type("application/xml").send(renderChannelFeed(request, channel)),
    );
  })
  .get(["/api/v1/video-channels/:name", "/api/v1/accounts/:name"], (request, response) => {
    replyWithChannel(response, request.params.name, ({ name, title }) =>
      response.json({
        id: 1,
        name,
        displayName: title,
        host: request.host,
        url: `${getOrigin(request)}/video-channels/${name}`,
      }),
    );
  })
  .get(["/c/:name{/videos}", "/a/:name{/videos}"], (request, response) => {
    replyWithChannel(response, request.params.name, ({ name, title }) =>
      response.send(
        `<!doctype html><title>${title}</title><link rel="alternate" type="application/rss+xml" href="/feeds/videos.xml?videoChannelName=${name}"><h1>${title}</h1>`,
      ),
    );
  })
  .get(["/w/:id", "/videos/embed/:id"], (request, response, next) => {
    const video = findVideo(String(request.params.id));
    if (!video) return next();
    response.send(`<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeUTF8(video.title)}</title>
<style>body{margin:0;overflow:hidden;background:#000}img{width:100vw;height:100vh;object-fit:cover;animation:zoom 12s infinite alternate}
@keyframes zoom{to{scale:1.3}}h1{position:fixed;inset:auto 0 0;margin:0;padding:.75rem;font:600 1rem system-ui;color:#fff;background:#000b}</style>
<main><img src="/images/${video.imageName}.jpg" alt=""><h1>${escapeUTF8(video.title)}</h1></main>`);
  });
