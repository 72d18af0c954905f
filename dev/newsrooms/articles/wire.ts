/** Agency copy that two newsrooms publish under their own headlines. */
export const NIGHT_TRAIN_WIRE_BODY = `Sleeper trains will run between Port Averin and the mountain town of Kessary from March, the national railway said, seventeen years after the last overnight service was withdrawn. Every berth for the first six weeks was sold within four hours of booking opening.

The train will leave three times a week at 9.40pm and arrive at 7.15 the next morning, crossing the Orrin viaduct at about sunrise. It will have eleven carriages, including a dining car and a van with room for thirty bicycles.

The carriages were built in 1984 and had been stored in a siding. Apprentices at the railway’s Dunmarrow depot spent twenty months stripping them to the frame, fitting showers and replacing the brakes. The original reading lamps were kept.

“We expected enthusiasts,” said Odile Ferrant, the railway’s passenger director. “What we got was families, nurses and people who would rather be asleep than in an airport.”

A bunk in a shared compartment costs 39 crowns and a private cabin 110, breakfast included. The flight on the same route takes an hour and usually costs more than the cabin.

The railway said a second set of carriages could be ready by autumn, which would allow a departure every night. Passenger groups welcomed the service but asked for a stop at Little Sarn, where the platform is forty metres too short.

Tickets for May go on sale next month. The railway has promised that its website, which failed twice on the first morning, will be ready.`;
