import { body } from "../figure/body";
import { HANDS } from "../figure/hands";
import { SKIN_GREY, paintBody } from "../figure/paint";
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

function bakeBody(): Mesh {
  const surface = surfaceNets(body, [-64, -3, -18], [64, 184, 24], 0.33);
  return finish(surface, painted(surface, paintBody), {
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

function bakeDumbbell(): Mesh {
  const { surface, greys } = dumbbellModel();
  return finish(
    surface,
    greys.map((grey) => ({ grey })),
    { casterTriangles: 500, probeSpacing: 3.5, gloss: 0.3 },
  );
}

function bakeFurniture({ sdf, grey }: Furniture): Mesh {
  const surface = surfaceNets(sdf, [-39, -5.1, -98.1], [39, 130, 98], 0.7);
  // Widely spaced probes blur the separate lights' shadows into one.
  return finish(
    surface,
    painted(surface, (x, y, z) => ({ grey: grey(x, y, z) })),
    { triangles: 16_000, casterTriangles: 260, probeSpacing: 4.5, gloss: 0.05 },
  );
}

export function bake(): Meshes {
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
  return {
    body: bakeBody(),
    dumbbell: bakeDumbbell(),
    ...Object.fromEntries([...furniture, ...hands]),
  } as Meshes;
}
