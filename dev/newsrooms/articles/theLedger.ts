import type { Article } from "../types";
import { NIGHT_TRAIN_WIRE_BODY } from "./wire";

export const THE_LEDGER_ARTICLES: Article[] = [
  {
    slug: "grid-deal-financing",
    title: "Who pays for the 4.2 billion coastal grid",
    summary:
      "A thirty-year loan and a smaller diesel bill underpin the five-country electricity deal.",
    author: "Marcus Oyelowo",
    ageMinutes: 130,
    image: {
      scene: "turbines",
      variant: 2,
      caption: "Wind farms off Costenza will supply the grid in the dry season.",
    },
    body: `The shared power grid agreed by five coastal governments will cost 4.2 billion crowns, making it the largest electricity project the region has attempted. Averin, Belmara, Costenza, Dovria and Esteval signed the treaty in Port Averin after two years of talks.

The countries will link their networks by 2030 with 1,900 kilometres of high-voltage line, eleven substations and an undersea cable. The first line will carry hydropower north from the Tessaly dam in 2028, and wind farms off Costenza will supply the south in the dry season.

The cost is divided by population. The Regional Development Bank will lend 3.1 billion crowns over thirty years at a fixed 2.4 per cent, and the rest will be raised through a green bond in the autumn.

Energy minister Amara Okonde, who chaired the talks, said household electricity prices would not rise. The five utilities spend 640 million crowns a year on imported diesel for their power stations, and expect the grid to save about two thirds of that.

Port cities, which lose some ninety hours of power a month, should see outages halved. A control centre in Belmara will run a daily auction for electricity traded across borders.

Shares in Norvane Cable, the only regional maker of high-voltage line, rose 14 per cent on the news. Construction is expected to employ 11,000 people at its peak.

The treaty still needs to be ratified by the five parliaments before any contract for the grid can be signed.`,
  },
  {
    slug: "rate-decision-markets",
    title: "No cut yet: rate stays at 6.25% despite cooler inflation",
    summary: "Two committee members broke ranks, and bond markets now expect a move in May.",
    author: "Markets desk",
    ageMinutes: 185,
    image: { scene: "city", variant: 2, caption: "The financial district after the announcement." },
    body: `Borrowers will have to wait. The central bank left its main interest rate at 6.25 per cent for a fifth meeting, although inflation fell to 4.8 per cent in December on cheaper food.

The monetary policy committee split seven to two, the first time in this cycle that any member has voted for a cut. Investors took the dissent as a signal, and the yield on two-year government bonds dropped to 5.4 per cent, its lowest in fourteen months.

Governor Beatrix Nwosu tried to cool those expectations. Inflation has fallen for three months but remains well above the bank’s 3 per cent target, she said, and fuel prices are a tenth higher than in November. The committee wants to see the spring wage settlements before it lowers the rate.

The bank cut its forecast for economic growth to 2.1 per cent, citing weak household spending. About 400,000 fixed-rate mortgages expire this year, and their holders face payments a third higher on average.

Markets now put the chance of a cut in May at 80 per cent. Two large lenders reduced their five-year mortgage rates within hours of the decision, and the crown gained slightly against the dollar.

“The direction is settled and only the date is in dispute,” said Yusuf Brandreth, chief economist at Calder Securities. He expects the interest rate to end the year at 5.25 per cent.

The next decision, with new inflation forecasts, is due on 11 March.`,
  },
  {
    slug: "night-train-sold-out",
    title: "The night train returns, and it is already sold out",
    summary: "Sleeper cars will run three times a week from March.",
    author: "Coast Wire",
    ageMinutes: 335,
    image: {
      scene: "train",
      variant: 4,
      caption: "Restored carriages on a test run over the Orrin viaduct.",
    },
    body: `${NIGHT_TRAIN_WIRE_BODY}\n\nThe railway expects the route to cover its running costs in its second year.`,
  },
  {
    slug: "four-day-factory",
    title: "A furniture factory dropped Fridays and made more chairs",
    summary:
      "Eighteen months into a four-day week, output is up six per cent and nobody has resigned.",
    author: "Ingrid Salcedo",
    ageMinutes: 480,
    image: {
      scene: "factory",
      variant: 7,
      caption: "The Brightwell works, where the saws now stop on Thursday.",
    },
    body: `When Brightwell Joinery could not afford a pay rise, its owner offered the 140 staff a day instead. They would keep their wages and stop on Thursday evening, provided that the same number of chairs left the building. She gave the experiment three months and privately expected it to fail.

Eighteen months later the factory makes six per cent more chairs than it did in five days. Sick leave has halved, and a firm that used to lose a fifth of its upholsterers every year has not had a resignation.

The hours were found on the shop floor. Workers listed everything that made them wait, and the list ran to eleven pages. The glue store was moved next to the people who use glue. Blades are now changed at lunch, and the morning meeting was abolished without anyone noticing.

<div class="sponsored-box"><span>Sponsored</span><h3>Payroll in one click with Tallybird</h3><p>Join 20,000 employers who never think about payday. Your first three months are free.</p><a href="https://example.com/tallybird" rel="sponsored">Start your trial</a></div>

“They had known all this for years,” said the owner, Dagny Brightwell. “But if you saved an hour, your reward was another hour of work. Now the hour is theirs.”

The pace is harder, and some older employees miss the chat. Customers who telephone on a Friday reach a rota of two people, who take Monday off instead.

Management researchers caution that the trick works best where there is waste to remove. A care home or a call centre cannot do five days of work in four, however well it arranges the glue.

## What the accounts say

The firm opened its books to this newspaper. Heating and lighting cost 17 per cent less, and the bill for recruiting and training, once 190,000 crowns a year, has all but vanished. Against that, it spent 85,000 on a second sanding machine, because the shorter week left no room for a queue at the first.

Fewer chairs come back. Returns for wobbly joints and crooked seams have fallen from three in a hundred to one, and the foreman, Osric Nduka, believes that he knows why. When he sorted the old complaints by the day of manufacture, nearly half had been made on a Friday afternoon.

The agreement has a clause that everyone can recite: if output falls below the old level for two quarters running, the fifth day returns. A board by the canteen shows the running total. It has come close only once, during a flu outbreak, when the office staff went down and packed boxes without being asked.

Asked what they do with the day, employees mostly mention errands and parents. One is learning to swim. Another, a frame maker of 58, admitted that he spends it in his shed, making chairs.

Ms Brightwell has had visits from sixty other manufacturers. She sees them on Fridays, when it is quiet.`,
  },
  {
    slug: "repairable-kettle-review",
    title: "Review: a kettle that you can mend with a coin",
    summary: "The Tolliver One costs twice as much as its rivals and may be the last you buy.",
    author: "Felix Arden",
    ageMinutes: 770,
    body: `Most kettles die of one small thing. A switch wears out or a lid hinge snaps, and because the body is glued shut, a kilogram of good steel goes to the tip. The Tolliver One is held together by four screws with slots wide enough for a coin, and each of its nine parts can be ordered by post.

I took it apart on the kitchen table in three minutes and had it back together in five, with nothing left over. The heating element costs fourteen crowns and the switch three. The maker promises to stock both for twenty years.

<div class="merchant-offers"><h3>Where to buy</h3><a href="https://example.com/shopwell" rel="sponsored"><img class="merchant-logo" src="/logos/shopwell.png" width="96" height="32" alt="Shopwell logo"> Buy now for 89 crowns</a> <a href="https://example.com/homeware" rel="sponsored"><img class="merchant-logo" src="/logos/homeware.png" width="96" height="32" alt="Homeware logo"> Buy now for 92 crowns</a></div>

As a kettle, it is good rather than thrilling. A litre boils in two minutes and fifty seconds, about average. It will heat a single cup, the spout does not dribble, and the handle stays cool. There is no temperature dial, no blue light and no app.

It has faults. Full, it weighs nearly three kilograms, which is too much for a weak wrist. The water gauge hides behind the handle, and the click when it finishes could wake a household.

At 89 crowns it costs twice as much as a decent sealed model, so the sums work only if you keep it for eight years and the company survives to post you a switch. Tolliver has published drawings of every part in case it does not.

I have tested thirty kettles for this column and remember almost none of them. This one I bought.`,
  },
  {
    slug: "vanilla-glut",
    title: "Vanilla was worth more than silver. Now nobody can sell it",
    summary: "Everyone planted at the top of the boom, and the vines all flowered together.",
    author: "Commodities desk",
    ageMinutes: 930,
    image: {
      scene: "market",
      variant: 0,
      caption: "Traders wait for buyers at the spice market in Sambeva.",
    },
    body: `Seven years ago, growers in Sambeva slept among their vines with whistles round their necks. A cyclone had wrecked the crop, cured vanilla fetched 600 crowns a kilogram, and thieves could strip a year’s income in ten minutes. This season the price is 38 crowns and the whistles are in a drawer.

The cause is the orchid’s own timetable. A cutting takes four years to bear pods, so everyone who planted during the boom came to market at once. World supply is now about 5,200 tonnes, and demand barely half that.

Buyers have also drifted away. At the peak, ice-cream makers and bakers switched to synthetic flavouring and printed new labels. Changing a recipe back takes a large company two years.

“The high price did us more harm than the cyclone,” said Voahangy Rasolo, who leads a cooperative of 800 growers. Each flower opens for one morning and must be pollinated by hand with a thorn, and at today’s price that labour is not worth doing.

A government attempt to set a minimum export price merely filled the warehouses. Some growers are now pulling up their vines for cloves, which traders note is how the next shortage will begin.

Mrs Rasolo’s cooperative has tried another way. It signed a ten-year contract with a chocolate maker at a flat 120 crowns, a figure that her members thought insulting when it was agreed. She says that they have lately begun bringing her chickens.`,
  },
];
