import { escapeUTF8 } from "entities";
import { Router, type Request } from "express";

import { getPastDate } from "../sampleServer/sampleClock";
import { getImageUrl, RATE_LIMITED_ACCOUNT, sendRateLimit } from "./replies";
import { findVideoChannel, type VideoChannel } from "./videoChannels";

const ORIGIN = "https://www.youtube.com";
const FEED_ENTRY_LIMIT = 15;

function getChannelId(name: string): string {
  return `UC${name.padEnd(22, "0")}`;
}

function renderChannelFeed(request: Request, channel: VideoChannel): string {
  const channelId = getChannelId(channel.name);
  const author = `<author><name>${channel.title}</name><uri>${ORIGIN}/channel/${channelId}</uri></author>`;
  const entries = channel.videos.slice(0, FEED_ENTRY_LIMIT).map((video) => {
    const date = getPastDate(video.ageMinutes).toISOString();
    return `<entry><id>yt:video:${video.id}</id><yt:videoId>${video.id}</yt:videoId>
<yt:channelId>${channelId}</yt:channelId><title>${escapeUTF8(video.title)}</title>
<link rel="alternate" href="${ORIGIN}/${video.isShort ? "shorts/" : "watch?v="}${video.id}"/>
${author}<published>${date}</published><updated>${date}</updated>
<media:group><media:title>${escapeUTF8(video.title)}</media:title>
<media:content url="${ORIGIN}/v/${video.id}?version=3" type="application/x-shockwave-flash"/>
<media:thumbnail url="${getImageUrl(request, video.imageName)}" width="480" height="360"/>
<media:description>${escapeUTF8(video.description)}</media:description></media:group></entry>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<feed xmlns:yt="http://www.youtube.com/xml/schemas/2015" xmlns:media="http://search.yahoo.com/mrss/" xmlns="http://www.w3.org/2005/Atom">
<id>yt:channel:${channelId.slice(2)}</id><yt:channelId>${channelId.slice(2)}</yt:channelId>
<title>${channel.title}</title><link rel="alternate" href="${ORIGIN}/channel/${channelId}"/>
${author}${entries.join("\n")}</feed>`;
}

export const youtubeRouter = Router()
  .get("/feeds/videos.xml", (request, response, next) => {
    const { channel_id: channelId, playlist_id: playlistId, user } = request.query;
    const name = String(channelId ?? playlistId ?? user).replace(/^(UC|PL)|0+$/g, "");
    if (name === RATE_LIMITED_ACCOUNT) return sendRateLimit(response, "Too Many Requests");
    const channel = findVideoChannel(name);
    if (!channel) return next();
    response.type("text/xml").send(renderChannelFeed(request, channel));
  })
  .get(["/@:name{/:tab}", "/c/:name{/:tab}"], (request, response, next) => {
    if (request.params.name === RATE_LIMITED_ACCOUNT) {
      return sendRateLimit(response, "Too Many Requests");
    }
    const channel = findVideoChannel(request.params.name);
    if (!channel) return next();
    const externalId = getChannelId(channel.name);
    const rssUrl = `${ORIGIN}/feeds/videos.xml?channel_id=${externalId}`;
    const initialData = {
      metadata: { channelMetadataRenderer: { title: channel.title, rssUrl, externalId } },
    };
    response.send(
      `<!doctype html><title>${channel.title} - YouTube</title><body><script>var ytInitialData = ${JSON.stringify(initialData)};</script>`,
    );
  });
