import { getBodyDistance } from "../figure/body";
import { HANDS } from "../figure/hands";
import { createMan } from "../figure/man";
import { SKIN_GREY, paintBody } from "../figure/paint";
import type { Physique } from "../figure/types";
import { createWoman } from "../figure/woman";
import { DUMBBELL } from "../props/dumbbell";
import { dumbbellModel } from "../props/dumbbellModel";
import { FURNITURE, type Furniture } from "../props/furniture";
import type { Sdf } from "../shapes/sdf";
import { surfaceNets, type Surface } from "../shapes/surfaceNets";
import { finish } from "./finish";
import type { Mesh, Meshes, Paint } from "./types";

function painted(
  { positions }: Surface,
  paint: (x: number, y: number, z: number) => Paint,
): Paint[] {
  return Array.from({ length: positions.length / 3 }, (_, vertex) =>
    paint(
      positions[vertex * 3]!,
      positions[vertex * 3 + 1]!,
      positions[vertex * 3 + 2]!,
    ),
  );
}

function mirrored(mesh: Mesh): Mesh {
  const flipX = (vectors: Float32Array): Float32Array =>
    vectors.map((value, index) => (index % 3 ? value : -value));
  return {
    ...mesh,
    positions: flipX(mesh.positions),
    normals: flipX(mesh.normals),
    triangles: mesh.triangles.toReversed(),
    caster: { ...mesh.caster, triangles: mesh.caster.triangles.toReversed() },
  };
}

function bakeBody(physique: Physique): Mesh {
  const surface = surfaceNets(
    (x, y, z) => getBodyDistance(physique, x, y, z),
    [-64, -3, -18],
    [64, 188, 24],
    0.33,
  );
  const paints = painted(surface, (x, y, z) => paintBody(physique, x, y, z));
  return finish(surface, paints, {
    triangles: 110_000,
    casterTriangles: 2200,
    probeSpacing: 1.9,
    gloss: 0.1,
  });
}

function bakeHand(shape: Sdf): Mesh {
  const surface = surfaceNets(shape, [-11, -21, -8], [4, 4, 11], 0.2);
  return finish(
    surface,
    painted(surface, () => ({ grey: SKIN_GREY })),
    { triangles: 3000, casterTriangles: 100, probeSpacing: 2, gloss: 0.1 },
  );
}

function bakeDumbbell(plateCount: number): Mesh {
  const { surface, greys } = dumbbellModel(plateCount);
  return finish(
    surface,
    greys.map((grey) => ({ grey })),
    { casterTriangles: 500, probeSpacing: 3.5, gloss: 0.3 },
  );
}

function bakeFurniture({ sdf, grey, bounds }: Furniture): Mesh {
  const surface = surfaceNets(sdf, ...bounds, 0.7);
  // Widely spaced probes blur the separate lights' shadows into one.
  return finish(
    surface,
    painted(surface, (x, y, z) => ({ grey: grey(x, y, z) })),
    { triangles: 16_000, casterTriangles: 260, probeSpacing: 4.5, gloss: 0.05 },
  );
}

function bakeProps(): Partial<Meshes> {
  const furniture = Object.entries(FURNITURE).map(([kind, shape]) => [
    kind,
    bakeFurniture(shape),
  ]);
  const hands = Object.entries(HANDS).flatMap(([name, shape]) => {
    const left = bakeHand(shape);
    return [
      [`${name}L`, left],
      [`${name}R`, mirrored(left)],
    ];
  });
  const dumbbells = DUMBBELL.plateRadii.map((_, index) => [
    `dumbbell${index + 1}`,
    bakeDumbbell(index + 1),
  ]);
  return Object.fromEntries([
    ...furniture,
    ...hands,
    ...dumbbells,
  ]) as Partial<Meshes>;
}

/** Each group is baked and cached separately. */
export const MESH_GROUPS = {
  man: (): Partial<Meshes> => ({ man: bakeBody(createMan()) }),
  woman: (): Partial<Meshes> => ({ woman: bakeBody(createWoman()) }),
  props: bakeProps,
};
