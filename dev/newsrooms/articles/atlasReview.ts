import type { Article } from "../types";

export const ATLAS_REVIEW_ARTICLES: Article[] = [
  {
    slug: "the-last-two-speakers",
    title: "The dictionary that two sisters are writing from memory",
    summary:
      "They are the last fluent speakers of Ourani, and they disagree about nearly every word.",
    author: "Celeste Amankwah",
    ageMinutes: 660,
    access: "paywalled",
    image: {
      scene: "town",
      variant: 7,
      caption: "The village of Ouran, where the sisters were born.",
    },
    body: `Every morning at nine, Ilse and Runa Tavik sit down at opposite ends of a kitchen table with a recorder between them and begin to quarrel. They are 88 and 91, and when they are gone nobody will speak Ourani.

The dictionary has 7,300 entries so far. It was meant to take two years and is in its ninth, partly because the linguist who started it, Paulo Rennick, made the mistake of asking each sister to check the other’s definitions.

Ourani has a verb for walking somewhere in order to be seen walking there, and a tense used only for things that one was told as a child. It has no word for goodbye. A person leaving says “I am taking the path”, and the one who stays replies “Leave it where you found it”.

The sisters were beaten at school for speaking it, and neither taught her own children. “We thought we were giving them a lighter bag to carry,” Runa says. For forty years they used it only on the telephone, to discuss their husbands.

Rennick used to try to settle their disputes. Now he prints both versions, marked I and R, having come to think that the argument is the most valuable thing he is recording. A list of words can be had from one speaker, but it takes two to show how to interrupt.

On Saturdays eleven great-grandchildren and neighbours come for lessons. Their accent, the sisters agree, is appalling. It is the only entry on which they have never differed, and neither has missed a class.`,
  },
  {
    slug: "in-praise-of-benches",
    title: "In praise of the public bench",
    summary: "It is the only piece of furniture that belongs to whoever is tired.",
    author: "Augustin Pereira",
    ageMinutes: 225,
    image: {
      scene: "hall",
      variant: 5,
      caption: "The museum square, which has room for four hundred and seats for six.",
    },
    body: `After my father’s hip operation, he drew a map of his neighbourhood on the back of an envelope. It showed no streets. It showed seven small rectangles with numbers between them, and it took me a moment to see that the rectangles were benches and the numbers were paces. He could manage about three hundred. The chemist was within his range, by way of two rectangles, and so was the barber. His oldest friend lived four hundred and fifty paces beyond the last one, and might as well have emigrated.

I have not been able to look at a street in the same way since. To the fit, a bench is decoration, something that architects add to a drawing along with the birch trees and the woman with the pram. To perhaps one person in five it is a means of transport.

## The cheapest room in town

Consider what is being offered. You may stay as long as you like. You need not buy anything, belong to anything or explain yourself. There is no other seat in the city of which all that is true, and we are so unused to such terms that a person sitting on a bench without a sandwich or a telephone looks faintly suspicious.

The idea is older than the park. Merchants’ palaces were built with a stone ledge along the front, where petitioners, porters and idlers could sit with their backs against the owner’s wealth. It was understood as a kind of rent that a large building paid to the street for being in the way.

The bench also solves a delicate social problem, which is how to be with people without having to meet them. Chairs at a table face one another and demand conversation. A bench points everyone at the same pigeon. Remarks can be made to the air, and taken up or not. A widower I know has shared one with the same woman most afternoons for three years, and regards her as among his closest friends. He thinks that her name may be Joan.

## How to ruin one

All this has made the bench an object of official anxiety. If anyone can sit there, then the wrong person might, and he might lie down. So for thirty years a good deal of ingenuity has gone into seats that cannot be enjoyed: the sloping perch, the steel tube, the plank divided by armrests into portions. Where these fail to repel, the bench is taken away for repair and does not come back.

The trouble is that discomfort cannot be aimed. A seat that is unbearable after ten minutes for a man with nowhere to sleep is unbearable for a pregnant woman too. The man still has nowhere to sleep, and now the square is empty, which makes it feel dangerous, which is taken as proof that the benches had to go.

> A place that is afraid of people staying will get what it asked for.

It is not hard to make a good one. The seat should be wooden, since metal is always the wrong temperature, and about as high as the back of a knee. It needs an arm at each end to push up from. It should have something solid behind it, because we are still animals, and something to watch in front. Designers tend to suppose that this means a view. Given the choice between a lake and a bus stop, most sitters will take the bus stop.

Nor is it expensive. A decent bench costs about as much as four metres of road, and lasts for twenty-five years with an occasional coat of oil. One town that I know of has adopted the rule that no resident should ever be more than two hundred paces from a seat, and met it for less than the price of its Christmas lights. Its doctors report that their oldest patients go out more often. Its shopkeepers, who had feared loiterers, have discovered that a loiterer is a customer getting his breath back.

The town asked those patients where the benches should go, and the answers were not the ones in the plan. Nobody wanted the rose garden. They wanted halfway up the hill.

## Small brass plates

We seem to know what benches are worth, because they are what we give to the dead. Nobody asks to be remembered by a bollard. Walk along any promenade and you can read a whole literature, none of it longer than a dozen words, and nearly all of it saying the same thing: that somebody loved this spot, and that you might as well have it now.

My favourite is on a hill above the gasworks. It gives a name, two dates, and the words “He always needed a rest about here”. So does everyone. The man has been gone since 1994 and is still doing a small kindness forty times a day.

Last spring I wrote to the council, enclosing a copy of the envelope. I expected nothing, and for seven months that is what happened. Then two men arrived with a van and bolted a perfectly ordinary bench to the pavement outside the launderette, two hundred and twenty paces beyond the edge of the known world.

My father has pronounced it a little low. He stops there on Tuesdays and Fridays, on the way to his friend’s, and has lately been arriving late, because he has got talking to someone.`,
  },
];
