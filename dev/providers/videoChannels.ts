export interface Video {
  id: string;
  title: string;
  description: string;
  ageMinutes: number;
  imageName: string;
  isShort?: true;
}

export interface VideoChannel {
  name: string;
  title: string;
  videos: Video[];
}

const VIDEO_CHANNELS: VideoChannel[] = [
  {
    name: "workshop",
    title: "Slow Workshop",
    videos: [
      {
        id: "clinkerBoat",
        title: "Building a wooden dinghy, plank by plank",
        description:
          "Forty larch planks, nine hundred copper rivets and one very long winter. We steam, bend and fasten the hull, then find out whether she floats.",
        ageMinutes: 410,
        imageName: "sailboats-21",
      },
      {
        id: "towerClock1",
        title: "Inside a 1911 tower clock that has never stopped",
        description:
          "Up ninety-four steps with the keeper who winds it by hand, to see how a stack of pennies on the pendulum keeps a whole town on time.",
        ageMinutes: 1010,
        imageName: "town-22",
      },
    ],
  },
  { name: "empty", title: "Empty Channel", videos: [] },
  {
    name: "paged",
    title: "Daily Knots",
    videos: Array.from({ length: 120 }, (_, index) => ({
      id: `knot${String(120 - index).padStart(7, "0")}`,
      title: `Knot number ${120 - index}`,
      description: `Lesson ${120 - index}.`,
      ageMinutes: 20 * (index + 1),
      imageName: `sailboats-${index}`,
      isShort: index === 1 || undefined,
    })),
  },
];

export function findVideoChannel(name: unknown): VideoChannel | undefined {
  return VIDEO_CHANNELS.find((channel) => channel.name === name);
}

export function findVideo(id: string): Video | undefined {
  return VIDEO_CHANNELS.flatMap((channel) => channel.videos).find((video) => video.id === id);
}
