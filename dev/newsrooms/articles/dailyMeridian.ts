import type { Article } from "../types";

export const DAILY_MERIDIAN_ARTICLES: Article[] = [
  {
    slug: "five-nation-electricity-treaty",
    title: "Five nations sign treaty to pool their electricity",
    summary: "The agreement now goes to five parliaments, and faces its hardest vote in Dovria.",
    author: "Leila Marchetti",
    ageMinutes: 110,
    image: {
      scene: "pylons",
      variant: 2,
      caption: "The treaty provides for 1,900 kilometres of new line.",
    },
    body: `Averin, Belmara, Costenza, Dovria and Esteval signed a treaty in Port Averin to connect their electricity networks in a single power grid by 2030, after two years of difficult talks between the five coastal governments.

The grid will cost 4.2 billion crowns, shared by population and largely lent by the Regional Development Bank. It includes 1,900 kilometres of high-voltage line and an undersea cable, managed from a joint control centre in Belmara.

A first line, due in 2028, will take surplus hydropower from the Tessaly dam to northern port cities that now depend on diesel and suffer about ninety hours of outages a month. Officials expect power cuts to fall by half.

Amara Okonde, the Averin energy minister who chaired the negotiations, said no country would face a shortage alone again. Under the treaty, shortages are shared in proportion to demand and hospitals are supplied first.

All five parliaments must now ratify the agreement. In Dovria the governing coalition has a majority of only three seats, and opposition leader Viktor Halm has demanded a referendum on electricity exports. A poll last month found that 58 per cent of Dovrian voters support the grid.

Diplomats said the treaty also contains an unpublished annex on cyber security, which requires each country to let the others inspect its control systems once a year. A state that wants to leave the grid must give seven years’ notice.

Work on the route of the first line begins in April.`,
  },
  {
    slug: "central-bank-holds-rate",
    title: "Central bank holds its rate as food prices ease",
    summary: "Inflation fell for a third month, though the governor warned about fuel.",
    author: "Samuel Achterberg",
    ageMinutes: 160,
    image: {
      scene: "hall",
      variant: 1,
      caption: "The central bank’s committee voted seven to two.",
    },
    body: `The central bank held its main interest rate at 6.25 per cent, saying that inflation is falling but that it is too early to make borrowing cheaper. The monetary policy committee voted seven to two, with the minority in favour of a cut.

Annual inflation slowed to 4.8 per cent in December from 5.3 per cent, its third monthly fall in a row. Food prices did most of the work: flour, cooking oil and onions all cost less than they did in the summer.

Governor Beatrix Nwosu said the bank needed more evidence that inflation would return to its target of 3 per cent. She warned that fuel prices had risen by a tenth since November and could feed through to transport costs and wages.

“We have carried this tray a long way across the room,” she told reporters. “We do not intend to run the last few steps.”

The rate has now been unchanged for five meetings, after rising from 2 per cent in less than two years. Higher mortgage payments have weighed on household spending, and the bank trimmed its forecast for economic growth this year to 2.1 per cent.

Most economists expect a first cut in May, provided that the spring wage settlements are moderate. The crown rose slightly against the dollar after the decision.

## A divided committee

The two dissenters argued that interest rates take eighteen months to have their full effect, and that by waiting for proof the bank risks pushing inflation below its target. Unemployment has edged up to 5.6 per cent, and vacancies have fallen in every month since April.

The majority was more worried by services, where prices are still rising by nearly 6 per cent a year. Rents, insurance and restaurant bills have shown little sign of slowing, and a survey by the bank found that households expect inflation to stay above 4 per cent.

Ms Nwosu, who was criticised for raising the rate too slowly when prices first took off, said that cutting and then having to reverse would be the worst outcome for borrowers. She declined to say what figure would satisfy her, but added that she would know it when she saw it three times.

The finance ministry said it respected the bank’s independence. The federation of small businesses was less restrained, saying that its members had been promised relief for a year and that loans remained out of reach for many of them.

The committee next meets on 11 March, when it will publish new inflation forecasts.`,
  },
  {
    slug: "bicycles-outnumber-cars",
    title: "Bicycles outnumber cars in the capital’s rush hour for the first time",
    summary: "A kerb, it turns out, persuades more people than a decade of posters.",
    author: "Hana Voss",
    ageMinutes: 245,
    image: {
      scene: "bicycle",
      variant: 4,
      caption: "Linden Avenue carries 19,000 cyclists on a weekday.",
    },
    body: `Between eight and nine on an ordinary morning last month, sensors at the 24 entrances to central Merrow counted 31,400 bicycles and 30,900 cars. It is the first time since counting began in 1961 that pedals have come out ahead.

Six years ago there were five cars to every bicycle. The council had spent a decade on painted lanes and cheerful advertising, to no measurable effect. Then it began laying kerbs, and there are now 140 kilometres of track that a lorry cannot wander into.

The riders have changed as well as multiplied. Almost half are women, up from a fifth, and the fastest-growing group is over sixty. One bicycle in nine has a child on it.

“We stopped designing for the brave,” said Joaquim Pell, the city’s head of streets. “The brave were already cycling. We design for someone with a cake in the basket.”

Shopkeepers on Linden Avenue, who went to court to keep their parking spaces, have seen takings rise by 12 per cent. Their association now complains about a shortage of bicycle racks.

There are losers. Buses on two routes are slower where they share a narrowed road, and blind pedestrians say the new boarding islands are frightening to reach. The council has agreed to rebuild eighteen of them with signals.

The outer suburbs, where most of the remaining drivers live, have almost no protected track. Mr Pell said they would get the next sixty kilometres, beginning with the streets around schools.`,
  },
  {
    slug: "later-school-day",
    title: "Schools that started an hour later saw grades rise and lateness vanish",
    summary: "A two-year trial with 9,000 teenagers suggests that they were not lazy, only tired.",
    author: "Education desk",
    ageMinutes: 520,
    body: `Teenagers whose lessons began at half past nine slept 43 minutes longer each night and did better in their exams, according to a trial in 22 secondary schools. The gain in mathematics was equal to about three months of extra teaching.

Researchers at Ansley University chose the schools by lottery and compared them with 22 others that kept the usual bell. Pupils wore wristbands that recorded their sleep. Contrary to the prediction of nearly every parent surveyed, they did not simply stay up later.

Lateness fell by two thirds, and visits to the school nurse by a quarter. The improvement was greatest among pupils with the longest journeys, some of whom had been getting up before six.

“At puberty the body clock moves back by about two hours,” said Dr Farida Lindqvist, who led the study. “Asking a fifteen-year-old to do algebra at eight is like asking her teacher to do it at six.”

The later finish caused difficulties. Sports clubs lost daylight in winter, and some older pupils could no longer collect younger siblings. Teachers were divided, with those who have small children of their own the least enthusiastic.

Even so, twenty of the schools have chosen to keep the new timetable. The education ministry said it would leave the decision to head teachers, and would publish guidance before the summer holidays.

Pupils interviewed for the report were mostly in favour. One asked whether the researchers had considered studying half past ten.`,
  },
  {
    slug: "balloon-festival",
    title: "After three windy years, ninety balloons finally leave the ground",
    summary: "The Aldermoor festival had become famous for not taking place.",
    author: "Cormac Teale",
    ageMinutes: 730,
    image: {
      scene: "balloons",
      variant: 7,
      caption: "The first wave rises over Aldermoor at dawn.",
    },
    body: `At six in the morning the festival’s meteorologist released a small black balloon, watched it rise perfectly straight, and was embraced by several strangers. For the first time in four years, the wind at Aldermoor was light enough to fly.

Ninety hot-air balloons took off in three waves, watched by a crowd of 40,000 wrapped in blankets. Among them were a teapot, a penguin and a replica of the town hall, which had some trouble with its chimneys.

The last three festivals were cancelled on the morning by gusts. Visitors kept coming anyway, and stalls did good business in shirts reading “I nearly saw the balloons”. Organiser Philippa Strand admitted that some regulars seemed a little disappointed.

The main contest is not a race. Pilots, who cannot steer except by climbing or sinking into different layers of air, try to drop a bag of sand on a cross in a meadow eight kilometres away. The winner, Anselm Duarte, missed it by 31 centimetres.

“You do not go where you want,” he said. “You find out where the sky is going and agree with it.”

Landings were scattered across eleven farms. By custom each landowner receives a bottle of sparkling wine, and one, who was visited by six balloons and the penguin, has invited the neighbours round.

The festival ends with a night glow, when the tethered balloons light their burners in time to a brass band. The forecast for tomorrow is gales, and the shirts remain on sale.`,
  },
  {
    slug: "census-interactive",
    title: "Interactive: see how your street changed in the census",
    summary: "Explore ten years of change, block by block.",
    author: "Graphics desk",
    ageMinutes: 820,
    access: "scripted",
    image: {
      scene: "city",
      variant: 6,
      caption: "Each lit window stands for a thousand new households.",
    },
    body: `The country gained 610,000 households in ten years, and most of them are people living alone. This graphic is drawn by a script, so it appears only in a browser.`,
  },
  {
    slug: "last-malaria-ward",
    title: "The delta’s last malaria ward closes for lack of patients",
    summary:
      "St Brannock’s once put three children in each bed. It has not admitted a case in three years.",
    author: "Ruth Kamara",
    ageMinutes: 1060,
    image: { scene: "town", variant: 4, caption: "Oumé, the delta’s main town." },
    body: `Sister Agnes Mbeki took down the mosquito nets herself. She came to Ward Four of St Brannock’s Hospital in 1991, when the wet season meant three feverish children to a bed and more on the veranda. This week she folded the last net, locked the medicine cupboard and handed in the key.

The Oumé delta has recorded no locally caught malaria for 36 months, the period that health authorities require before declaring a district free of the disease. Twenty years ago it had 48,000 cases a year.

No single measure did it. Treated nets came first, then rapid blood tests, and a vaccine for infants in the final years. Doctors give most credit to 300 village health workers, who travelled by canoe and tested every household within a day of any fever.

“The last hundred cases were harder than the first forty thousand,” said district medical officer Dr Emeka Sorel. “We knew every one of them by name.”

The mosquitoes are still there, and a single infected traveller could bring the parasite back. The health workers will stay on the payroll, and clinics at the two river crossings will go on testing anyone with a temperature.

Ward Four will be repainted and reopened as a maternity unit, which the hospital has needed for years. Sister Agnes, who is 64, had intended to retire when it closed. She has instead enrolled in a midwifery refresher course, saying that she would like to see the room full for a better reason.`,
  },
  {
    slug: "plain-language-law",
    title: "Government letters must now be understood on the first reading",
    summary: "A new law lets citizens send back any official notice that makes no sense.",
    author: "Politics desk",
    ageMinutes: 915,
    body: `From this month, anyone who receives an incomprehensible letter from a public body may return it, and the deadline that it contains is suspended until a clearer one arrives. The Plain Language Act passed without a single vote against, after its sponsor read aloud a pension notice and invited the minister to say whether it was good news.

The minister guessed that it was. The recipient had in fact been asked to repay 900 crowns.

Every standard letter must now say in its first two sentences what has been decided and what the reader has to do. New forms will be tested on twelve members of the public, and rewritten unless ten can explain them afterwards.

The tax office, which tried the rules early, cut its commonest reminder from 640 words to 110. Calls to its helpline fell by 38 per cent and payments arrived nine days sooner. Its wording had not been reviewed since 1987, and included a paragraph that no current employee could account for.

Government lawyers had warned that simple words would be less exact. The ombudsman, Theodora Vance, who will rule on disputed letters, said that she had found the opposite. “When we ask an office what a sentence means, quite often they discover that they have not decided,” she said.

Some 14,000 templates must be revised within three years, starting with those about benefits, housing and court dates. Banks and insurers are not covered, although a second bill is being drafted.

The act itself is four pages long. An official guide to it, issued last week, runs to 212 and has already been returned.`,
  },
];
