import { offsetCentre } from './import-harness';

type Offset = [eastM: number, northM: number];

/** One offset makes a node, and several make a way. Elements share the node at an equal offset. */
export interface OsmFixture {
  offsets: Offset[];
  tags: Record<string, string>;
}

export function createElement(tags: OsmFixture['tags'], ...offsets: Offset[]): OsmFixture {
  return { tags, offsets };
}

export function createSquareWay(tags: OsmFixture['tags'], centreEastM = 0, sideM = 200) {
  const half = sideM / 2;
  const [west, east] = [centreEastM - half, centreEastM + half];
  return createElement(
    tags,
    [west, -half],
    [east, -half],
    [east, half],
    [west, half],
    [west, -half]
  );
}

function buildTags(tags: OsmFixture['tags'] = {}) {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v='${value}'/>`)
    .join('');
}

export function buildOsmXml(elements: OsmFixture[], { firstWayId = 1, isSorted = true } = {}) {
  const offsets = new Map(
    elements.flatMap((element) => element.offsets).map((offset) => [String(offset), offset])
  );
  const getNodeId = (offset: Offset) => [...offsets.keys()].indexOf(String(offset)) + 1;

  const nodes = [...offsets].map(([key, offset]) => {
    const { lat, lon } = offsetCentre(...offset);
    const tags = elements.find((element) => String(element.offsets) === key)?.tags;
    return `<node id="${getNodeId(offset)}" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${buildTags(tags)}</node>`;
  });
  const ways = elements
    .filter((element) => element.offsets.length > 1)
    .map((way, index) => {
      const references = way.offsets.map((offset) => `<nd ref="${getNodeId(offset)}"/>`);
      return `<way id="${firstWayId + index}">${references.join('')}${buildTags(way.tags)}</way>`;
    });
  const lines = [...(isSorted ? nodes : nodes.reverse()), ...ways];
  return `<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n${lines.join('\n')}\n</osm>\n`;
}
