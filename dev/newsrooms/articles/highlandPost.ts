import type { Article } from "../types";

export const HIGHLAND_POST_ARTICLES: Article[] = [
  {
    slug: "tessaly-dam-to-power-coast",
    title: "Tessaly dam will light the coast under five-country grid deal",
    summary: "Villages along the route want to know whether the new line will stop for them.",
    author: "Moira Chikondi",
    ageMinutes: 145,
    image: {
      scene: "dam",
      variant: 1,
      caption: "The Tessaly dam spills unused water for five months a year.",
    },
    body: `Hydropower from the Tessaly dam will flow north to the port cities by 2028 under a treaty that joins the electricity networks of five coastal states. The governments of Averin, Belmara, Costenza, Dovria and Esteval signed the agreement in Port Averin after two years of talks.

The shared power grid, to be finished by 2030, will cost 4.2 billion crowns and needs 1,900 kilometres of high-voltage line. A control centre in Belmara will balance supply between the countries. Officials say it will halve outages in the ports, which go without power for about ninety hours a month and rely on diesel.

The dam produces surplus electricity for five months of the year. Its operator plans to add two turbines, raising capacity from 900 to 1,200 megawatts.

The first line will cross land belonging to 340 highland farms, whose owners will be paid 1,500 crowns a year for each pylon. Twenty-six villages along the route have never had mains electricity, and their councils have asked to be connected before any power is exported.

Energy minister Amara Okonde, who chaired the talks, said that two of the grid’s eleven substations would be built in the highlands for that purpose. The route has also been moved nine kilometres east to avoid a nesting ground for cranes.

The Regional Development Bank is lending most of the money. The treaty must be ratified by the five parliaments, and surveyors are expected to start marking the line in April.`,
  },
  {
    slug: "interest-rate-unchanged",
    title: "Interest rate unchanged as inflation slows to 4.8 per cent",
    summary: "Cheaper food has not yet persuaded the central bank to lower the cost of loans.",
    author: "Business staff",
    ageMinutes: 205,
    image: {
      scene: "market",
      variant: 5,
      caption: "Flour, oil and onions all cost less than in the summer.",
    },
    body: `Loans will be no cheaper this winter after the central bank kept its interest rate at 6.25 per cent. Seven members of the monetary policy committee voted to hold the rate and two voted for a cut.

The decision came despite a third monthly fall in inflation, which slowed to 4.8 per cent in December from 5.3 per cent. Lower food prices, especially for flour and cooking oil, were the main reason.

Governor Beatrix Nwosu said inflation was still too far above the bank’s target of 3 per cent. She pointed to fuel prices, up by a tenth since November, and to the risk that wages would follow. The bank now expects the economy to grow by 2.1 per cent this year.

Rural borrowers feel the rate more than most. The Highland Credit Union charges 11 per cent on a seasonal loan, and says that applications have fallen by a quarter in two years. Its savers, on the other hand, are earning the best return since 2008.

“Prices in the shops are calmer, and people do notice that,” said its manager, Alasdair Phiri. “But anyone with a mortgage or an overdraft is still waiting for the good news to reach them.”

Economists think the central bank will begin to cut in May if inflation keeps falling. The rate has not changed for five meetings, and the committee will make its next decision on 11 March.`,
  },
  {
    slug: "best-maize-harvest",
    title: "Early rains bring the best maize harvest in a decade",
    summary: "Farmers in the highlands report yields a third above last year.",
    author: "Daniel Wekesa",
    ageMinutes: 275,
    image: { scene: "fields", variant: 1, caption: "Maize fields outside Kiptere." },
    body: `The cribs are full in Kiptere, and so are the spare bedrooms, the chapel porch and the back of the chief’s pickup. Rain that came three weeks early and then, unusually, kept coming has given the plateau its best maize harvest in ten years.

Extension officers put the average yield at 4.1 tonnes a hectare, a third above last season. Those who did best had gambled on sowing at the first shower, encouraged by a text-message forecast that reached 60,000 smallholders.

“My father waited for the flame tree to flower,” said Esther Naliaka, who farms two hectares with her daughters. “This year the telephone said plant and the tree said wait. I felt very rude, but I planted.”

She has 94 sacks, against 61 last year. Her difficulty is keeping them. In a normal season weevils and mould take a fifth of the stored grain, and selling at once means accepting whatever the lorry drivers offer.

The growers’ union has bought 200,000 airtight bags, which suffocate insects without chemicals, and has reopened a silo that stood empty since 2016. Members who deposit grain there get a receipt that the seed merchant will accept as payment.

## Too much of a good thing

At the weighbridge the mood is more anxious. A ninety-kilogram sack that fetched 34 crowns before the harvest now brings 21, and the queue of donkey carts begins before dawn. Millers in the lowlands would take all the grain that they can get, but the escarpment road has been reduced to one lane by the same rain that grew it.

Joseph Barasa, who has dried maize for other people for thirty years, tests a kernel by biting it. He has never seen cobs so long, he says, nor so many farmers trying to dry them on the football pitch. The district cup has been postponed until the pitch is eaten.

The national grain reserve has offered to buy 40,000 tonnes at a guaranteed price, beginning with growers who have less than three hectares. It has made such offers before and paid eight months late, so the union is advising members to ask for the money while the sacks are still on the cart.

## The seed that waited

Part of the credit belongs to a variety called Plateau Seven, bred at the Kiptere research station from seed that had been kept in a jar in a retired teacher’s pantry. It stands up to wind, ripens twelve days sooner than the usual hybrid, and has a husk tight enough to keep out the rain. About half the district planted it this year.

Its breeder, Dr Lydia Cherop, spent eleven seasons walking the trial plots with a paper bag and a stapler, pollinating each plant by hand. Farmers rejected her first six versions, which yielded well but made a porridge that one tasting panel compared to wet chalk.

“You can show people any graph you like,” she said. “In the end somebody’s grandmother takes a spoonful, and that is the peer review.”

The effects of the harvest are already visible in town. The hardware shop has sold out of iron sheets, the secondary school reports that fees are being paid on time, and the priest has eleven weddings booked for a month in which he usually has two. The bicycle mender has taken on an apprentice.

Older farmers are celebrating with some reserve. They remember that the last great harvest was followed by two dry years, and many are quietly setting aside a dozen sacks that they do not mention to the buyers, or to their relatives.

Agronomists warn that a heavy crop takes a lot from the soil. They are urging farmers to follow it with beans, and to dig the stalks in instead of burning them.

Mrs Naliaka intends to take that advice, after she has replaced her roof. She has also apologised to the tree.`,
  },
  {
    slug: "library-map-room",
    title: "City library opens its map room to the public",
    summary: "Eleven thousand sheets, one imaginary lake and no appointment needed.",
    author: "Isobel Tarrant",
    ageMinutes: 1100,
    image: { scene: "books", variant: 4, caption: "The collection includes a globe made in 1794." },
    body: `For ninety years, anyone who wanted to see the maps on the top floor of Kessary library needed a letter from a professor. From this week they need only to climb the stairs and wash their hands.

The room holds 11,000 sheets in shallow oak drawers. There are surveyors’ drafts on linen, insurance plans that show what every building was made of, and a silk escape map that spent a war sewn into a jacket.

The favourite of the curator, Lucan Mwale, is a chart of 1821 showing Lake Perpetua, which does not exist. Its author, who was paid by the discovery, never left his hotel. Other cartographers copied the lake for sixty years, and it slowly grew an island.

“People think a map is a picture of a place,” Mr Mwale said. “It is a picture of what somebody wanted from the place.”

The rule was dropped after the library found that the room had received fourteen visitors in a year. Volunteers have since flattened, mended and catalogued the whole collection, finding in the process 300 sheets that nobody knew it owned.

On the first morning the queue reached the street. Almost everyone, the staff noticed, asked for the same thing: the oldest map that shows their own house. One woman learned that her kitchen stands on a former bear pit and said that it explained a good deal.

The room is open every day except Monday. Pencils are provided, pens are confiscated, and photographs are free.`,
  },
  {
    slug: "ridge-path-complete",
    title: "The Long Ridge path is finished, 31 years after the first step was cut",
    summary: "Walkers can now go 212 kilometres from hut to hut without touching a road.",
    author: "Euan Moyo",
    ageMinutes: 600,
    image: { scene: "peaks", variant: 2, caption: "Walkers below the Needle pass." },
    body: `The last stone of the Long Ridge path weighs ninety kilograms and was put in place by five people with crowbars, none of whom would let the others do it. With that, a footpath begun by a rambling club in 1996 runs unbroken for 212 kilometres.

The route takes about twelve days, crosses seven passes and climbs the equivalent of the world’s highest mountain with a little left over. Eleven huts, each with bunks and a stove, stand a day apart.

It was built entirely by volunteers, some 4,000 in all, who carried their tools up on their backs. The hardest section, a staircase of 1,140 steps under the Needle, took six summers. Getting permission from 73 landowners took longer.

“A good path looks as though nobody made it,” said Morag Sithebe, who joined the first work party as a student and led the last. “We have spent our lives on something that we hope you will not notice.”

Mountain rescue teams ask walkers to remember that snow lies on the higher passes until June and that there is no telephone signal for the middle five days. Each hut has a radio and a logbook.

Numbers will be limited to forty starters a day, to protect the bogs. Permits are free, and shepherds along the way have begun leaving cheese in boxes with an honesty tin.

Ms Sithebe has never walked the whole route. She plans to set off in spring, and expects to be slowed by wanting to fix things.`,
  },
  {
    slug: "lost-apple-found",
    title: "An apple thought extinct turns up behind a petrol station",
    summary: "The Winter Quarrender was last recorded in 1938. One tree had not been told.",
    author: "Nessa Okoro",
    ageMinutes: 850,
    image: {
      scene: "orchard",
      variant: 0,
      caption: "Grafts will be raised in the heritage orchard at Glenhallow.",
    },
    body: `Bertram Oake had stopped to put air in his tyres when he saw a hollow old tree behind the car wash, hung with small, rough, nearly purple apples. He ate one, sat down on the kerb, and then filled his hat.

Genetic tests have now confirmed what the retired postman suspected. The tree is a Winter Quarrender, a variety praised in nursery catalogues for tasting of pear drops and walnuts, and last recorded in 1938. The match was made with a leaf pressed in a vicar’s notebook.

Apples do not grow true from their pips, so a variety survives only as long as someone keeps grafting it. Of some 600 kinds once grown in the district, fewer than 200 are known to be alive. Mr Oake, who carries a list of the missing in his glovebox, has found four.

“They are always somewhere that nobody could be bothered to tidy,” he said.

The tree is about 120 years old and is held up largely by ivy. Gardeners from the heritage orchard at Glenhallow have taken fifty cuttings, which should fruit in four years.

There may be more than sentiment in it. The Quarrender blossoms three weeks later than modern varieties, after the frosts that ruined two recent crops, and keeps until April in an ordinary shed. Two commercial breeders have asked for pollen.

The owner of the petrol station had been planning to fell the tree to make room for a second vacuum cleaner. He has put up a small fence instead.`,
  },
];
