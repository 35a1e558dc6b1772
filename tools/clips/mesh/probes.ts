import { Vector3 } from "three";
import type { Surface } from "../shapes/surfaceNets";
import { PROBES_PER_VERTEX, type Probes } from "./types";

interface Site {
  vertex: number;
  position: Vector3;
  normal: Vector3;
}

/** The greatest separation at which a probe lights a vertex. */
const REACH = 5;

/** Facing another way counts as distance, so light does not leak round an edge. */
function separation(a: Site, b: Site, spacing: number): number {
  return (
    a.position.distanceToSquared(b.position) / spacing ** 2 +
    1.5 * a.normal.distanceToSquared(b.normal)
  );
}

/** Spreads probes about `spacing` apart, and ties every vertex to its nearest few. */
export function scatterProbes(
  { positions, normals }: Surface,
  spacing: number,
): Probes {
  const sites = Array.from({ length: positions.length / 3 }, (_, vertex) => ({
    vertex,
    position: new Vector3().fromArray(positions, vertex * 3),
    normal: new Vector3().fromArray(normals, vertex * 3),
  }));
  const probes: Site[] = [];
  const layers = new Map<number, number[]>();
  const getLayerIndex = (site: Site): number =>
    Math.floor(site.position.y / spacing);
  const near = (site: Site): number[] => layers.get(getLayerIndex(site)) ?? [];

  for (const site of sites) {
    if (
      near(site).some((probe) => separation(site, probes[probe]!, spacing) < 1)
    )
      continue;
    for (
      let layer = getLayerIndex(site) - 2;
      layer <= getLayerIndex(site) + 2;
      layer++
    )
      layers.set(layer, [...(layers.get(layer) ?? []), probes.length]);
    probes.push(site);
  }

  const indices = new Uint16Array(sites.length * PROBES_PER_VERTEX);
  const weights = new Float32Array(indices.length);
  for (const site of sites) {
    const ranked = near(site)
      .filter((probe) => separation(site, probes[probe]!, spacing) < REACH)
      .map((probe) => ({
        probe,
        away: separation(site, probes[probe]!, spacing),
      }))
      .sort((a, b) => a.away - b.away);
    // Weights reach zero at the first probe left out, so the blend has no steps.
    const limit = (ranked[PROBES_PER_VERTEX]?.away ?? REACH) + 1e-4;
    const nearest = ranked.slice(0, PROBES_PER_VERTEX);
    const total = nearest.reduce((sum, { away }) => sum + limit - away, 0);
    nearest.forEach(({ probe, away }, slot) => {
      indices[site.vertex * PROBES_PER_VERTEX + slot] = probe;
      weights[site.vertex * PROBES_PER_VERTEX + slot] = (limit - away) / total;
    });
  }
  return {
    vertices: Uint32Array.from(probes, ({ vertex }) => vertex),
    indices,
    weights,
  };
}
