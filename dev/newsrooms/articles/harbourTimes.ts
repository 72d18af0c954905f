import type { Article } from "../types";
import { NIGHT_TRAIN_WIRE_BODY } from "./wire";

export const HARBOUR_TIMES_ARTICLES: Article[] = [
  {
    slug: "shared-power-grid",
    title: "Coastal states agree on a shared power grid after two years of talks",
    summary:
      "Five governments will link their networks by 2030, a deal expected to halve outages in the region’s port cities.",
    author: "Energy desk",
    ageMinutes: 95,
    image: {
      scene: "pylons",
      variant: 0,
      caption: "Transmission lines above the coast road, where the first link will be built.",
    },
    body: `Five coastal governments have agreed to join their electricity networks, ending two years of talks that twice came close to collapse. The treaty, signed in Port Averin, commits Averin, Belmara, Costenza, Dovria and Esteval to a shared power grid by 2030.

The first line will carry surplus hydropower north by 2028, officials said, and the remaining links will follow within two years. Ports lose about ninety hours of power a month today. The governments expect the grid to halve those outages.

The cost will be shared by population, with the two largest states paying a little over half of the 4.2 billion crowns. The Regional Development Bank will lend most of the money over thirty years.

“For sixty years each of us has kept a candle in the drawer and blamed the weather,” said Amara Okonde, the Averin energy minister, who chaired the talks. “From now on, when one country is short, four others will answer.”

## What will be built

The plan calls for 1,900 kilometres of high-voltage line, eleven substations and one undersea cable across the Gulf of Esteval. A joint control centre in Belmara will balance supply and demand, and will have the authority to order any power station in the five countries to raise or lower its output.

The logic is seasonal. The Tessaly dam in Dovria spills water it cannot use for five months of the year, just when the northern cities burn imported diesel. In the dry season the flow will reverse, and wind farms off Costenza will send electricity south.

Engineers have argued for such a link since the 1970s. Three earlier attempts failed, each time over the question of who would be cut off first in a shortage.

## How the deadlock ended

That question nearly sank this attempt too. Dovria walked out last spring, and Esteval in September, when a draft gave priority to whichever country paid most. The final text shares any shortage in proportion to demand, and protects hospitals and water pumps everywhere before any factory is supplied.

Negotiators said the compromise was written during a power cut. The lights failed in the conference hotel on the last night, and the ministers finished the clause by the glow of their telephones.

> Nobody could say afterwards that the problem was theoretical. We had all just walked up nine floors.

Each country keeps its own utility and sets its own household prices. Electricity traded across a border will be priced a day ahead, at an auction run by the control centre, and disputes will go to a panel of five judges.

## What it means on the quay

In Port Averin, where cranes stop and cold stores warm whenever the power fails, the news was met with cautious pleasure. Rosa Tembe, who runs a fish-packing shed with forty workers, spends more on her generator than on rent.

“I have heard it promised before,” she said. “But I have never seen five signatures. If the freezers stay on, I can hire a night shift.”

The port authority estimates that outages cost the city two per cent of its output each year. Smaller businesses suffer most, since few can afford a generator, and schools in the eastern districts have given up evening classes altogether.

At the general hospital, the chief electrician keeps a notebook of every blackout since he started work, and is on his fourteenth volume. The emergency generator takes eleven seconds to start. Surgeons here learn to count them, he said, and to keep their hands perfectly still.

The diesel stations will not close at once. The treaty keeps them in reserve for ten years, and sets aside money to retrain the 2,300 people who work in them. Their union has asked that the new substations hire from the old power plants first, and the five governments have agreed in a side letter. Once the stations fall silent, the region’s emissions from electricity should drop by about two fifths.

Not everyone is convinced. The consumer group Fair Current warned that new transmission lines will do little for neighbourhoods where the local cables are fifty years old, and asked the governments to publish the effect on bills before construction begins. Ms Okonde said prices would not rise to pay for the grid, because the saving on diesel would cover the loan.

## What happens next

The treaty must be ratified by all five parliaments, and takes effect when the fourth has voted. Averin and Belmara are expected to approve it within weeks. The closest vote will be in Dovria, where the opposition says the country is selling its water too cheaply.

Surveyors will begin marking the route of the first line in April, and contracts for the pylons will be put out to tender in the summer. The control centre is to start with a staff of sixty, twelve from each country, who will train together for a year on a simulator before they are allowed to touch a switch.

Two inland neighbours have already asked to attend its meetings as observers. The treaty leaves room for them to join once the coastal network has run for three years.`,
  },
  {
    slug: "sleeper-service",
    title: "Sleeper service to the mountains resumes in March",
    summary:
      "Overnight trains are back after seventeen years, with restored carriages and a dining car.",
    author: "Coast Wire",
    ageMinutes: 350,
    image: {
      scene: "train",
      variant: 3,
      caption: "The service will cross the Orrin viaduct before dawn in winter.",
    },
    body: NIGHT_TRAIN_WIRE_BODY,
  },
  {
    slug: "largest-container-ship",
    title: "The largest ship ever to call here docks with a metre to spare",
    summary:
      "Four tugs and a spring tide brought the 366-metre Halcyon Star into the new deep-water berth.",
    author: "Tomas Ilunga",
    ageMinutes: 170,
    image: { scene: "harbour", variant: 2, caption: "The Halcyon Star alongside berth nine." },
    body: `The Halcyon Star came through the breakwater at ten past five in the morning, so slowly that the people on the sea wall argued about whether she was moving. At 366 metres she is the longest vessel the harbour has received, and at the shallowest point there was one metre of water under her keel.

Senior pilot Gwen Maddock had rehearsed the turn forty times. She climbed aboard by rope ladder six miles out and directed four tugs from the wing of the bridge, with a flask of tea that she never opened.

“A ship like this does everything about a minute after you ask,” she said. “The job is to be worried a minute early.”

The call is the first test of berth nine, which took three years of dredging. Until now, cargo from the biggest container ships was unloaded abroad and brought here on smaller feeders, adding nine days to the journey of everything from tyres to tinned tomatoes.

Dockers expect to lift 3,100 containers off the ship and load 2,400 before she sails on tomorrow evening’s tide. The outbound boxes hold mostly timber, cashews and ceramic tiles.

The order of loading is worked out by a planner, Dimitri Achebe, who has not seen daylight since the ship was announced. Heavy boxes must go low, refrigerated ones near a socket, and nothing may be buried under cargo bound for a later port. He describes it as a sliding puzzle with 14,000 pieces, played on something that floats.

The ship’s crew of 23 will see little of the town. The seafarers’ mission has sent a minibus to take them, six at a time, to a barber and a supermarket. The cook, who has been aboard for seven months, asked to be driven to a park and left there for an hour.

Inshore fishermen, who opposed the dredging, are still waiting for the survey that was promised of their crab grounds. The harbour master said that divers would begin next month, and that compensation would be paid if silt had drifted beyond the agreed line.

The shipping line has promised a fortnightly call if the turnaround takes less than forty hours. By noon the crane crews were slightly ahead of schedule.

Residents of Capstan Street, whose view of the sea has been replaced by a wall of blue steel, were philosophical. “It is like living opposite a block of flats,” said one, “except that it leaves.”`,
  },
  {
    slug: "bridge-reopens",
    title: "Saltmarsh Bridge reopens early, and the toll is gone",
    summary:
      "All 96 cables were replaced in fourteen months. Walkers had the deck to themselves for a morning.",
    author: "Priya Nandakumar",
    ageMinutes: 455,
    image: {
      scene: "bridge",
      variant: 5,
      caption: "The bridge’s towers have been repainted in their original colour.",
    },
    body: `Twelve thousand people walked across Saltmarsh Bridge before the first car was allowed on it, seven weeks earlier than the contractors had promised. Many stopped in the middle to do what is normally illegal there, which is to stand still and look at the estuary.

The crossing closed fourteen months ago, when an inspector tapping a cable with a hammer heard the wrong note. Salt had crept under the sheathing and rusted a fifth of the strands inside. All 96 cables have now been replaced, one at a time, by rope crews working in pairs.

The new ones have dry air blown through them constantly and contain microphones that listen for a wire snapping. Chief engineer Baltasar Quist said they should last a century, “or at any rate well beyond my being blamed”.

The closure sent 28,000 drivers a day on a detour through Eelbrook, whose single roundabout became briefly famous. Its bakery, which doubled its takings, hung a black ribbon in the window for the reopening.

The toll booths have been removed. The construction debt was paid off in 2019, and auditors found that collecting the remaining charge of eighty cents cost nearly as much as it raised. The eleven attendants have been offered jobs in the maintenance team.

The space that the booths occupied will become a lay-by with a viewing platform. One lane will close at night until June so that painters can finish the north tower.`,
  },
  {
    slug: "regatta-winner",
    title: "A borrowed boat and a crew of sixteen-year-olds win the island regatta",
    summary:
      "The youngest crew in the race’s history went the wrong side of Gannet Rock on purpose.",
    author: "Sports desk",
    ageMinutes: 640,
    image: { scene: "sailboats", variant: 7, caption: "Second Helping leads the fleet home." },
    body: `Sixty-one yachts turned left at Gannet Rock and one turned right. Three hours later the odd one out, a forty-year-old sloop called Second Helping, crossed the finishing line alone while the favourites sat becalmed behind the island with their sails hanging like laundry.

Her skipper, Noor Haddad, is sixteen. So are her three crew. They learned to sail in the council’s free Saturday dinghy class and borrowed the boat from a retired dentist, on condition that they scrubbed the hull.

The inshore passage they chose is allowed by the rules but seldom tried, because it is narrow and the tide runs against it. Haddad’s grandfather sets lobster pots there. He had told her about a back eddy, close under the cliff, that flows the other way for about fifty minutes.

“He said to stay near enough to smell the birds,” she said. “We could really smell the birds.”

Their winning margin of 22 minutes is the widest since 1968. Defending champion Magnus Thorley, whose carbon-fibre racer carries two navigators and a weather computer, was first to shake their hands. He asked whether the grandfather was available next year.

The trophy is traditionally filled with rum. After a short meeting of the race committee it was filled with lemonade.

The crew will give the prize of 2,000 crowns to the dinghy class, which has nine boats and a waiting list of seventy children. They were due back at school in the morning for a chemistry test.`,
  },
  {
    slug: "lost-property-auction",
    title: "Unclaimed: 412 umbrellas, a cello and a set of teeth",
    summary: "The ferry company’s annual lost property auction takes place this week.",
    author: "Wren Abara",
    ageMinutes: 980,
    body: `Everything left on the ferries is kept for a year and a day in a room under the ticket office. After that it belongs to Mr Fenwick Adeyo, who has been the lost property clerk for 26 years and who will sell it this week to anyone who turns up.

The catalogue lists 412 umbrellas, 230 pairs of spectacles, 88 single gloves, a wedding dress, a stuffed pike and a cello. There is one set of false teeth, which is fewer than usual.

“The cello bothers me,” Mr Adeyo said. “You would notice. You would get home and think, my arms feel light.”

About two thirds of what is handed in finds its owner, a rate that he attributes to detective work. He once returned a diary by recognising the dog described in it. Telephones are nearly always claimed within the hour, and books almost never, although he leaves the bookmarks where they are in case.

Soft toys are not sold. They sit on a shelf facing the door, and their photographs stay on the company’s noticeboard indefinitely. Last spring a rabbit lost in 2014 was collected by a university student, who cried.

Umbrellas go in bundles of ten. Regular bidders include a theatre, two schools and a man who makes kites. Last year’s sale raised 5,300 crowns for the seafarers’ retirement home.

Viewing begins at nine and bidding at eleven. Buyers are asked to check that they have all their belongings with them when they leave.`,
  },
  {
    slug: "opera-in-the-dry-dock",
    title: "An opera in a dry dock, with a chorus of welders",
    summary: "The acoustics are magnificent, and the audience is advised to bring a coat.",
    author: "Arts desk",
    ageMinutes: 710,
    image: {
      scene: "factory",
      variant: 3,
      caption: "The old plate shop serves as the dressing room.",
    },
    body: `You descend 58 steps to your seat, past a line of dried seaweed that marks where the water would be. Number Two Dock has not held a hull since the yard closed, and nobody knew until a soprano sneezed in it that its stepped granite walls give an echo of almost four seconds.

*The Riveter’s Daughter*, by the young composer Imre Castellan, was written for that echo. Singers begin a phrase and harmonise with it as it comes back. In the second act a duet is performed by one woman.

The story is slight. A girl takes her dead brother’s place in a riveting gang, is found out, and is too good to dismiss. But Liesl Marangwe sings the part with such plain force that the plot hardly matters, and she does so forty feet up a scaffold, in boots.

The chorus is made up of 44 former shipyard workers, none of whom could read music a year ago. They are sometimes flat and never less than gripping. The percussion section plays their old tools, and when the hammers come in together at the launch, you feel it in the bench.

Not everything works. The tenor is lost whenever the wind gets up, the interval is too short for the stairs, and a long scene about a pay dispute is as absorbing as a pay dispute. A gull joined the final aria on the first night and was, to be fair, in the right key.

At the end the lamps go out one by one, and the last chord is left to circle the walls by itself. Nine hundred people sat in the cold and waited until it had quite finished. It runs for six more nights, and you should go.`,
  },
];
