import { Router } from "express";

import { getPastDate } from "../sampleServer/sampleClock";
import { getImageUrl, getLimit, RATE_LIMITED_ACCOUNT, sendRateLimit } from "./replies";
import { findVideoChannel } from "./videoChannels";

export const dailymotionRouter = Router().get("/:type/:id{/:connection}", (request, response) => {
  const { type, id, connection } = request.params;
  const name = type === "playlist" ? id.replace(/^x/, "") : id;
  if (name === RATE_LIMITED_ACCOUNT) {
    return sendRateLimit(response, { error: { type: "rate_limit", message: "Too many requests" } });
  }
  const channel = findVideoChannel(name);
  if (!channel) {
    const message = `Can't find object ${type} for \`id' parameter`;
    return response.status(404).json({ error: { code: 404, type: "not_found", message } });
  }

  const fieldNames = String(request.query.fields ?? "id,title,screenname,name").split(",");
  const selectFields = (fields: object) =>
    Object.fromEntries(Object.entries(fields).filter(([field]) => fieldNames.includes(field)));
  if (!connection) {
    return response.json(selectFields({ id, screenname: channel.title, name: channel.title }));
  }

  const limit = getLimit(request, 10, 100);
  const page = Number(request.query.page) || 1;
  const list = channel.videos.slice((page - 1) * limit, page * limit).map((video) => {
    const videoId = `x${video.id.toLowerCase()}`;
    return selectFields({
      "id": videoId,
      "title": video.title,
      "description": video.description,
      "url": `https://www.dailymotion.com/video/${videoId}`,
      "thumbnail_url": getImageUrl(request, video.imageName),
      "thumbnail_720_url": getImageUrl(request, video.imageName),
      "created_time": getPastDate(video.ageMinutes).getTime() / 1000,
      "owner.screenname": channel.title,
    });
  });
  response.json({ page, limit, has_more: page * limit < channel.videos.length, list });
});
