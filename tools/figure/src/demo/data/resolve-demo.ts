import type { Triple } from '../math';
import type { ExerciseDefinition, KeyframeDefinition } from './exercise-schema';
import { type Keyframe, resolveKeyframes } from './keyframes';
import type { Placement, PropDefinition } from './prop-schema';

export type PlacedProp = Placement & PropDefinition;
export type LoopKind = NonNullable<ExerciseDefinition['loop']>;

/** An exercise definition with inheritance, defaults and prop references resolved. */
export type Demo = Pick<
  ExerciseDefinition,
  'id' | 'durationSeconds' | 'thumbnailKeyframe' | 'weightStack' | 'checkExceptions'
> & {
  camera: [number, number];
  loop: LoopKind;
  travelCm: number;
  stillKeyframes: [number, number];
  keyframes: Keyframe[];
  props: PlacedProp[];
};

export type DemoLibrary = {
  exercises: ReadonlyMap<string, ExerciseDefinition>;
  props: ReadonlyMap<string, PropDefinition>;
};

/** Returns the definition of `id` preceded by those that it extends, the base first. */
function listInheritanceChain(library: DemoLibrary, id: string): ExerciseDefinition[] {
  const chain: ExerciseDefinition[] = [];
  for (let nextId: string | undefined = id; nextId; nextId = chain[0].extends) {
    const definition = library.exercises.get(nextId);
    if (!definition) throw new Error(`extends: unknown exercise "${nextId}"`);
    if (chain.includes(definition)) throw new Error(`extends: cycle through "${nextId}"`);
    chain.unshift(definition);
  }
  return chain;
}

function listKeyframeLayers(chain: ExerciseDefinition[]): KeyframeDefinition[][] {
  let layers: KeyframeDefinition[][] = [];
  for (const { keyframes, overrides } of chain) {
    if (keyframes) layers = [keyframes];
    if (layers.length === 0) throw new Error('keyframes or extends is required');
    if (overrides && overrides.length > layers[0].length) {
      throw new Error(`overrides has ${overrides.length} items for ${layers[0].length} keyframes`);
    }
    if (overrides) layers.push(overrides);
  }
  return layers;
}

function assertKnownNames(kind: string, names: string[], knownNames: string[]): void {
  const unknownName = names.find(name => !knownNames.includes(name));
  if (unknownName === undefined) return;
  const expected = [...new Set(knownNames)].join(', ') || 'none';
  throw new Error(`unknown ${kind} "${unknownName}"; expected one of: ${expected}`);
}

function placeProp(library: DemoLibrary, placement: Placement): PlacedProp {
  const { prop: name, omit = [], optionalContact = [] } = placement;
  const prop = library.props.get(name);
  if (!prop) throw new Error(`unknown prop "${name}"`);
  assertKnownNames(
    `part of ${name}`,
    [...omit, ...optionalContact],
    prop.parts.map(part => part.name),
  );
  assertKnownNames(
    `parameter of ${name}`,
    Object.keys(placement.parameters ?? {}),
    Object.keys(prop.parameters ?? {}),
  );
  return {
    ...prop,
    ...placement,
    parameters: { ...prop.parameters, ...placement.parameters },
    points: { ...prop.points, ...placement.points },
    parts: prop.parts.filter(part => !omit.includes(part.name)),
  };
}

/** Gives every keyframe an offset and a rotation for each animated prop. */
function completePropMotions(keyframes: Keyframe[], props: PlacedProp[]): Keyframe[] {
  const zero: Triple = [0, 0, 0];
  const animatedNames = keyframes.flatMap(keyframe => Object.keys(keyframe.props));
  const placedNames = props.map(({ prop }) => prop);
  assertKnownNames('prop in keyframes', animatedNames, placedNames);
  const animatedProps = props.filter(({ prop }) => animatedNames.includes(prop));
  return keyframes.map(keyframe => ({
    ...keyframe,
    props: Object.fromEntries(
      animatedProps.map(({ prop, offset = zero, rotation = zero }) => [
        prop,
        { offset, rotation, ...keyframe.props[prop] },
      ]),
    ),
  }));
}

function validateDemo(demo: Demo): void {
  const { stillKeyframes, thumbnailKeyframe = 0, weightStack, keyframes } = demo;
  const index = Math.max(...stillKeyframes, thumbnailKeyframe, weightStack?.restKeyframe ?? 0);
  if (index >= keyframes.length) {
    throw new Error(`keyframe index ${index} is out of range [0, ${keyframes.length - 1}]`);
  }
  if (demo.travelCm !== 0 && demo.loop !== 'alternate' && demo.loop !== 'cycle') {
    throw new Error('travelCm requires loop "alternate" or "cycle"');
  }
}

export function resolveDemo(library: DemoLibrary, id: string): Demo {
  const chain = listInheritanceChain(library, id);
  const definition = chain.reduce((base, variant) => ({ ...base, ...variant }));
  const { camera, loop = 'reverse', travelCm = 0, parts } = definition;
  if (!camera) throw new Error('camera is required');

  const props = (definition.props ?? []).map(placement => placeProp(library, placement));
  if (parts) props.push({ prop: 'parts', parts });
  const keyframes = completePropMotions(resolveKeyframes(listKeyframeLayers(chain)), props);
  const endIndex = loop === 'cycle' ? Math.floor(keyframes.length / 2) : keyframes.length - 1;
  const stillKeyframes = definition.stillKeyframes ?? [0, endIndex];

  const demo = { ...definition, camera, loop, travelCm, stillKeyframes, keyframes, props };
  validateDemo(demo);
  return demo;
}
