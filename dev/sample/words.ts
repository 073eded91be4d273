import type { AreaType } from '@ferngate/domain/schemas/area';

function splitWords(text: string): readonly string[] {
  return text.trim().split(/\s+/);
}

/** Each is in about 2% of the names. */
export const COMMON_NAME_WORDS = splitWords(`
  Mill Willow Birch Heron Castle Abbey Spring Silver Badger Hazel Bluebell Cedar Otter Raven Beacon
`);

/** Each is in about 1 name of 5,000. */
export const RARE_NAME_WORDS = splitWords(`
  Kingfisher Nightjar Juniper Quarryman Lapwing Dormouse Samphire Whinchat Asphodel Gyrfalcon
  Pipistrelle Bryony Natterjack Sundew Firecrest Tamarisk Fritillary Wryneck Ptarmigan Zephyr
`);

/** Each is in about 5% of the descriptions, and in no name. */
export const DESCRIPTION_WORDS = splitWords(
  'boardwalk viewpoint butterflies volunteers waymarked sunset'
);

/** None is in a name or a description, or one typo away from a word that is. */
export const ABSENT_WORDS = splitWords('xylophone quizzical jukebox zeppelin kumquat vuvuzela');

export const PLACE_NAME_STEMS = splitWords(`
  Alder Ash Aven Bar Bracken Bram Brad Briar Buck Cald Carn Chal Clay Cran Crow Dal Dun East Elder Elm
  Fair Farn Fern Fox Glen Gold Gorse Hal Hart Haw Hay Holly Ivy Kel Lang Lark Lin Long Lynd Maple Mar
  Mel Moss Nether Nor Oak Pen Red Rose Rowan Rush Sal Sedge Shel Stan Swan Thistle Thorn Tor Wal Wen
  West Whit Win Wych Yar
`);

export const PLACE_NAME_ENDINGS = splitWords(`
  bank borough bourne bridge brook bury by cliffe combe cote croft dale den field ford gate ham haven
  head holme hope hurst ington leigh ley low marsh mere mont moor ridge shaw side stead stoke stow
  thorpe thwaite ton well wick worth
`);

export const NAME_QUALIFIERS = [
  ...splitWords('Upper Lower Great Little Old North South High'),
  ...['St Anne’s', 'King’s', 'Friar’s', 'Brontë', 'Château'],
];

export const TYPE_NOUNS: Record<AreaType, readonly string[]> = {
  forest: splitWords('Wood Woods Forest Copse Grove Pinewood'),
  meadow: splitWords('Meadow Meadows Heath Pasture Down Lea'),
  water: splitWords('Lake Pond Tarn Reservoir Water Pool'),
  rock: splitWords('Rocks Crag Edge Scar Boulders Cliffs'),
  park: [...splitWords('Park Park Gardens Common Green'), 'Country Park'],
  reserve: ['Nature Reserve', 'Nature Reserve', 'Bird Sanctuary', 'Wildlife Refuge'],
  other: splitWords('Marsh Fen Dunes Wetland Sands Bog'),
};

export const TYPE_DESCRIPTIONS: Record<AreaType, readonly string[]> = {
  forest: [
    'Old beech and oak on a gentle slope, with a stream along the bottom.',
    'Tall pines and soft needle paths, cool even in high summer.',
    'Mixed woodland with sunny clearings and a few very old trees.',
  ],
  meadow: [
    'Open grassland that is full of wild flowers in June.',
    'Hay fields between thick hedges, mown once a year in late summer.',
    'Wide, breezy grazing land with skylarks overhead.',
  ],
  water: [
    'A clear lake with reed beds at one end and a stony shore at the other.',
    'Still water ringed by trees, with a level path all the way round.',
    'A flooded gravel pit that draws ducks and grebes in winter.',
  ],
  rock: [
    'A line of weathered outcrops high above the valley.',
    'Steep limestone faces with scree below. Keep back from the top.',
    'Big rounded blocks scattered over a hillside, good for a scramble.',
  ],
  park: [
    'Lawns, flower beds and an avenue of limes, close to the town centre.',
    'The grounds of a former estate, with a walled garden and a duck pond.',
    'A neighbourhood park with plenty of benches and shade.',
  ],
  reserve: [
    'Protected ponds, scrub and grassland, with a hide by the largest pool.',
    'A quiet refuge for nesting birds. Please keep to the paths.',
    'Former farmland that has been left to grow wild.',
  ],
  other: [
    'Low, wet ground with pools, rushes and a big sky.',
    'A sandy stretch of open country, dotted with low bushes.',
    'A wild corner between fields, alive with frogs in April.',
  ],
};

export const DESCRIPTION_DETAILS = [
  'A boardwalk crosses the wettest part.',
  'A short climb leads to a viewpoint.',
  'Look out for butterflies on warm afternoons.',
  'Local volunteers look after the paths.',
  'A waymarked loop takes about an hour.',
  'The western side is lovely at sunset.',
  'It gets muddy after rain, so bring boots.',
  'It is quietest on weekday mornings.',
  'Deer often come out at dusk.',
  'The colours are at their best in autumn.',
  'There is little phone signal here.',
  'A map is posted at the main entrance.',
  'Sheep graze nearby, so shut the gates.',
  'Bicycles may use the wider tracks.',
  'Please take your litter home.',
];

export const COMMENT_TEXTS = {
  positive: [
    'A beautiful walk. We had it to ourselves for an hour.',
    'Easy to find, and the paths are well kept.',
    'Came early and heard more birdsong than anywhere else this year.',
    'The children loved it. We stayed the whole afternoon.',
    'Worth the trip. Bring a flask and take your time.',
    'Our favourite spot for a Sunday morning.',
    'Peaceful, even on a sunny weekend.',
  ],
  neutral: [
    'Pleasant for a short stroll, though you can hear the road.',
    'Nice enough, but it gets busy after eleven.',
    'Good views. The signs could be clearer.',
    'Smaller than we expected, but a fine place for a break.',
  ],
  negative: [
    'Very muddy, and one of the paths was closed.',
    'The way in was hard to find and overgrown.',
    'Too much litter near the entrance when we went.',
  ],
};
