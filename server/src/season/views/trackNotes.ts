import type { FeedCircuit } from '../../feed/model'

const NOTES = new Map(
  Object.entries({
    austin:
      'A steep climb leads to a blind hairpin at Turn 1, then into fast esses. The long back straight ends in the best place to pass.',
    bahrain:
      'A floodlit desert track of long straights and heavy braking. Its rough surface wears the rear tyres quickly.',
    baku: 'A street lap that squeezes past the old city walls, then runs flat out for about two kilometres to Turn 1.',
    catalunya:
      'Long, fast right-handers load the front-left tyre. Teams know it well from years of testing here.',
    hungaroring:
      'Tight and twisting, with few straights, and often hot. Passing is hard, so qualifying counts for a lot.',
    imola:
      'A narrow, old-style track with gravel close by and high kerbs at its chicanes. Passing is hard.',
    interlagos:
      'A short, hilly lap that plunges through the Senna S and ends in a long climb. Rain often decides the weekend.',
    jeddah:
      'A very fast street track by the Red Sea, run at night, with blind sweeps between close walls.',
    'las-vegas':
      'A night race with a long run down the Strip. Cold air and low grip make the tyres hard to warm.',
    lusail:
      'A flowing, floodlit track first built for motorcycles. Its run of fast corners is hard on tyres.',
    madring:
      "New for 2026, around Madrid's IFEMA exhibition centre. It joins public roads to purpose-built track and a long banked corner.",
    'marina-bay':
      'A night race on city streets in tropical heat. It is among the longest and most tiring of the year.',
    melbourne:
      'A quick lap on park roads around Albert Park Lake. The surface starts slippery and gains grip all weekend.',
    'mexico-city':
      'More than 2,200 metres up, where thin air cuts downforce and cooling. The lap ends through a former baseball stadium.',
    miami:
      'A temporary track around Hard Rock Stadium, with fast sweeps, a slow and tight chicane, and a long back straight.',
    monaco:
      'The shortest and slowest lap of the year, between barriers and through a tunnel. Passing is so rare that pole matters most here.',
    montreal:
      'Straights and chicanes on an island in the St Lawrence, hard on brakes. The Wall of Champions waits at the last corner.',
    monza:
      'The fastest track of the year. Cars run their smallest wings for the long straights, and brake hard for the chicanes.',
    portimao:
      'A lap of steep rises, drops and blind crests in the Algarve hills, ending in a long downhill right-hander.',
    istanbul:
      'An undulating track known for Turn 8, a long and fast left-hander with several apexes.',
    sepang:
      'A wide track with fast sweeps and two long straights joined by a hairpin. Expect heat, humidity and sudden downpours.',
    shanghai:
      'It opens with a long, tightening spiral that wears the front-left tyre. A back straight of over a kilometre ends in a hairpin.',
    silverstone:
      "A former airfield that held the championship's first race in 1950. Copse, Maggotts and Becketts are among the fastest corners of the year.",
    'spa-francorchamps':
      'The longest lap of the year, through the Ardennes and up Eau Rouge and Raidillon. One end can be wet while the other is dry.',
    spielberg:
      'A very short lap in the Styrian hills: three runs into heavy braking, then fast downhill sweeps.',
    suzuka:
      'A figure of eight, with the flowing Esses, the Degners, Spoon and the flat-out 130R. It is narrow and punishes mistakes.',
    'yas-marina':
      'The race starts at dusk and ends under lights, so the track cools as it goes. Two long straights give the chances to pass.',
    zandvoort:
      'A narrow, rolling track in the North Sea dunes, with two steeply banked corners and little room to pass.',
  }),
)

/** Our note on a circuit or, where we have none, a description from its data. */
export function trackNotes(circuit: FeedCircuit): string {
  const { id, lengthKm, street, place, turns, clockwise } = circuit
  const description = [
    street ? 'A street circuit' : 'A circuit',
    lengthKm && ` of ${lengthKm} km`,
    ` in ${place}`,
    turns && `, with ${turns} turns`,
    clockwise !== null && `, run ${clockwise ? 'clockwise' : 'anticlockwise'}`,
  ]
  return NOTES.get(id) ?? `${description.filter(Boolean).join('')}.`
}
