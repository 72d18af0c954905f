import type { Article } from "../types";

export const FIELD_NOTES_ARTICLES: Article[] = [
  {
    slug: "small-telescope-finds-water",
    title: "A small telescope finds water around a nearby star",
    summary: "The result came from a student project on a rooftop.",
    author: "Anika Rehn",
    ageMinutes: 395,
    image: {
      scene: "telescope",
      variant: 3,
      caption: "The telescope on the roof of Varrow Technical College.",
    },
    body: `Three students have detected water vapour around a young nearby star with a forty-centimetre telescope on the roof of their school. A large observatory confirmed the discovery this week.

The star, Lyrae 418, lies 62 light years from Earth and is only twelve million years old. It is surrounded by a disc of dust and gas in which planets are probably forming.

Mei Sandoval, Idris Vane and Karin Oyelaran, of Varrow Technical College, observed the star for 140 nights. They built their own spectrograph, an instrument that separates light into colours, with parts from a broken projector. Every nine days, a narrow band of infrared light became fainter.

“We spent two months looking for our mistake,” said Mei Sandoval. “We thought it was steam from the school kitchen.”

Astronomers at the Mount Ishar observatory turned their eight-metre mirror towards the star and found the same signal. They think that a cloud of icy comets passes in front of it and evaporates in its heat. Similar comets may have brought the oceans to the young Earth.

Large telescopes are in too much demand to observe a single star for months, explained Professor Helga Brandt, who led the confirmation. Small instruments have the time.

The students will be the first authors of the scientific paper. They have already chosen six other stars, and asked the school for a roof door that shuts.`,
  },
  {
    slug: "measure-a-tree",
    title: "How to measure a tree with a stick and a little arithmetic",
    summary: "A weekend guide to height, girth and age, with no climbing.",
    author: "Jonas Whitlock",
    ageMinutes: 690,
    image: {
      scene: "orchard",
      variant: 1,
      caption: "Trees that stand in the open are the easiest to measure.",
    },
    body: `Foresters carry lasers now, but the old method is **accurate to about five per cent** and the equipment is lying under the tree. It depends on *similar triangles*, which you were once promised would be useful.

## What you need

- A straight stick as long as your arm
- A tape measure, or a piece of string and a ruler
- Level ground and a patient companion

## Finding the height

1. Hold the stick upright at arm’s length, so that the part above your fist equals the distance from fist to eye.
2. Walk backwards until the stick just covers the trunk from root to crown.
3. Measure the distance to the trunk. That is the height.

<figure><img src="/images/peaks-9.jpg" width="1200" height="750" alt="Two walkers facing a stand of firs"><figcaption>On a slope, walk along the contour and not downhill.</figcaption></figure>

> Look behind you before step two. Our survey has lost more volunteers to ditches than to any other cause.

### Estimating the age

Measure the girth at chest height and divide it by the yearly growth of the species. Woodland trunks thicken more slowly than those in parkland, because they spend their effort on reaching the light.

| Species | Growth a year | Age at 3 m girth |
| --- | --- | --- |
| Oak | 1.9 cm | 158 years |
| Beech | 2.5 cm | 120 years |
| Pine | 3.1 cm | 97 years |
| Yew | 1.2 cm | 250 years |

If you have a whole avenue to do, a short function such as \`estimateAge\` saves time:

\`\`\`
function estimateAge(girthCm, growthCmPerYear) {
  return Math.round(girthCm / growthCmPerYear);
}
\`\`\`

<figure><img src="/images/orchard-12.jpg?width=200" width="200" height="125" alt="Four fruit trees"><figcaption>A thumbnail from the survey’s record card.</figcaption></figure>

A mature oak with 400 m<sup>2</sup> of canopy shade holds several tonnes of CO<sub>2</sub>, so the numbers matter beyond curiosity. Send yours to the [veteran tree survey](https://example.org/tree-survey), or [write to us](mailto:trees@example.org) if you find a girth of more than six metres. We will want to come and see it.`,
  },
  {
    slug: "whale-song-travels",
    title: "The song that crossed an ocean in two summers",
    summary:
      "Humpback whales drop their old tune when they hear a better one. Thirty years of recordings show how a hit spreads.",
    author: "Teodora Blake",
    ageMinutes: 310,
    image: { scene: "whale", variant: 2, caption: "A humpback dives off the Marrow Bank." },
    body: `The first time Dr Sunniva Aro heard the new song, she assumed that her equipment was broken. She was drifting over the Marrow Bank with a microphone on thirty metres of cable, listening to humpback whales she had studied for a decade, and one of them was making a noise like a door in a ghost story, followed by four quick barks.

Every other male on the bank was singing that year’s usual song, a slow affair of moans and rising whoops. By the end of the season a third of them had switched to the door and the barks. The following winter she could not find a single whale that sang the old one.

“It was not that the song had changed,” she says. “Songs change all the time, a note here and there. It had been thrown away.”

## A chart with one entry

Only male humpbacks sing, and at any moment all the males in a population sing the same thing. A song is built like a poem: single sounds make phrases, phrases repeat to make themes, and five or six themes follow in a fixed order. One performance lasts a quarter of an hour, and a whale may repeat it all night.

Nobody is sure what it is for. Females do not approach singers as often as a courtship theory would like, and males do not avoid them as a territorial one would require. What is certain is that the song is learned, and that whales attend closely to one another’s versions.

Aro wanted to know where the intruder had come from. She wrote to everyone she could think of who had ever lowered a microphone into the southern ocean, and received 6,000 hours of sound from biologists, a navy, two tour operators and the widow of a man who had recorded whales from his yacht every August for nineteen years.

## West to east

It took her team four years to transcribe the archive, giving each sound a name. There are, among others, the *croak*, the *trumpet*, the *wet hinge* and the *disappointed cow*. When the songs were laid out by year and place, and coloured in, the chart showed diagonal stripes.

Each stripe was a song moving east. It would appear in the large population off the western reefs, turn up a year later among the islands, and reach the Marrow Bank, 7,000 kilometres away, the year after that. In thirty years the team counted eleven such waves. None went the other way.

The populations breed far apart and were thought hardly to meet. But satellite tags show that their migrations brush past each other at a chain of underwater mountains, where the animals rest for a few days. There Aro recorded something that she had hoped for without expecting it: a whale halfway through learning, who sang two themes of the old song and then slid into the new.

> He made the join at the place where the two songs sound most alike. It is exactly what a disc jockey would do.

Learning is quick. A male who meets a new song at the mountains seems to have most of it within a few days, and he learns it a theme at a time, much as a child learns the verses of a rhyme. Mistakes are rare, but when one occurs it is copied as faithfully as everything else. A hiccup introduced by a single animal in 2009 can be followed through four populations, and was still being performed, with every sign of conviction, three years later.

Not every novelty succeeds. The archive holds a handful of soloists who sang something entirely their own for a season, were ignored, and came back the next year singing like everybody else.

## Why start again?

The archive suggests an answer. Between revolutions a song grows steadily more elaborate, as singers add flourishes and others copy them. The song that replaces it is nearly always simpler. It may be that a male gains by standing out, and that once a tune has been decorated as far as memory allows, the only way left to be noticed is to sing something else.

The direction of travel is probably a matter of numbers. The western population is five times the size of the others, so it produces more novelties, and a few of its singers are more likely to stray among their neighbours than the reverse.

That population was reduced to perhaps 300 animals by hunting, and now exceeds 25,000. The earliest tapes, made when whales were scarce, contain no revolutions at all. Aro thinks that there were simply too few singers within earshot to sustain a fashion, and that what she has been charting is a culture recovering along with its owners.

Her next concern is noise. A song that once carried for thirty kilometres is lost after eight near a busy sea lane, and she has asked for a speed limit around the underwater mountains during the six weeks when the whales pass.

Meanwhile a colleague in the west has sent her a file. It was recorded in September and features a sound like a cork being drawn, over and over. She thinks it is dreadful, and expects to hear nothing else for the next two years.`,
  },
  {
    slug: "bees-learn-by-watching",
    title: "Bumblebees can learn a two-step puzzle, but only from each other",
    summary: "No bee solved it alone. A third of those who watched an expert did.",
    author: "Olu Fairweather",
    ageMinutes: 540,
    image: {
      scene: "hives",
      variant: 5,
      caption: "The colonies were returned to the meadow after the experiment.",
    },
    body: `The puzzle is the size of a jam-jar lid. To reach a drop of sugar, a bumblebee must push a blue tab out of the way, which earns her nothing, and then walk round and shove a red one. Three colonies were left with it for 24 days, and not one bee worked it out.

So researchers at the Hollin Institute trained nine demonstrators, bribing them at the first step and gradually withdrawing the bribe. Each was then paired with an untrained nestmate, who followed her about.

Five of fifteen observers went on to open the box alone, performing the pointless first move without ever having been rewarded for it. The best pupils were those that had stayed closest, often with their antennae touching the teacher.

The result matters because learning something too difficult to invent in one lifetime was thought to be a human speciality. It is the reason that nobody has to rediscover bread.

“Her brain would fit on a pinhead,” said Dr Casimir Adjei, who ran the experiment. “Whatever this ability needs, it evidently does not need much room.”

Wild bumblebees are unlikely to build up traditions, since the colony dies each autumn and the young queens start again from nothing. Honeybees and stingless bees, whose nests last for years, are more promising, and the team will test them next.

Training the teachers was the slow part. Each needed about two days, and a student had to sit beside the arena throughout, refilling the sugar with a pipette. Bees that went unrewarded for too long would give up and sulk in a corner, and had to be coaxed back with an easier box.

Sceptics point out that an observer may not understand anything. She may simply be drawn to wherever another bee has been, and stumble through the steps in the right order. Dr Adjei accepts this, but says that it is also a fair description of how he learned to use the departmental photocopier.

The star demonstrator, number 47, opened the box 611 times. She was released into the institute’s lavender, where she was later seen pushing a petal for no reason.`,
  },
  {
    slug: "footprints-in-the-quarry",
    title: "A digger driver noticed the bumps were evenly spaced",
    summary: "They turned out to be the longest dinosaur trackway yet found in the country.",
    author: "Anika Rehn",
    ageMinutes: 1020,
    body: `Marta Kowal was scraping clay from the floor of Dray’s Quarry when her digger lurched. Three metres on it lurched again, and three metres after that. She climbed down with a broom and uncovered a footprint large enough to bathe in.

Palaeontologists have since exposed 94 of them, in a line 220 metres long. They were made 166 million years ago by a sauropod, a long-necked plant eater of about fifteen tonnes, walking across the mud of a warm lagoon at roughly the pace of a person.

Bones record how an animal died, but tracks record a few minutes of its life. At the sixtieth step this one stopped, put its left forefoot down twice and shifted its weight, as though looking over its shoulder.

The reason may be preserved nearby. A second trail, three-toed and belonging to a nine-metre predator, crosses the first and presses into the rim of one print, so it came afterwards. Whether by a minute or a day, the limestone does not say.

“Everyone wants it to be a chase,” said Dr Ravi Ellesmere of the Natural History Collection. “Neither of them is hurrying. It may be the oldest known record of two neighbours avoiding each other.”

The surface has been photographed 20,000 times to make a digital model, and will be reburied before frost can crack it. The quarry has agreed to dig elsewhere.

The trackway will be named after Ms Kowal, who says that she now drives very slowly over everything.`,
  },
];
