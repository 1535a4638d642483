// PP-OCRv4 follows most convolutions with eight passes over the result: a scale and a shift, a
// hard swish in four steps, and a second scale and shift. These rewrites leave two or three.
import { onnx, type Graph, type Node, type Weights } from './graph';

interface Affine {
  scale: number;
  shift: number;
  steps: [Node, Node];
}

function affineAfter(graph: Graph, node: Node): Affine | undefined {
  const multiply = graph.after(node, 'Mul');
  const add = graph.after(multiply, 'Add');
  const [scale, shift] = [graph.scalarOf(multiply), graph.scalarOf(add)];
  if (!multiply || !add || scale === undefined || shift === undefined) return undefined;
  return { scale, shift, steps: [multiply, add] };
}

function parametersOf(graph: Graph, conv?: Node): { kernel: Weights; bias: Weights } | undefined {
  const [, kernel, bias] = conv?.input.map((name) => graph.weights.get(name)) ?? [];
  return conv?.opType === 'Conv' && kernel && bias ? { kernel, bias } : undefined;
}

/** conv(x) × scale + shift is a convolution with other weights. */
function foldIntoPrevious(graph: Graph, conv: Node): void {
  const [parameters, affine] = [parametersOf(graph, conv), affineAfter(graph, conv)];
  if (!parameters || !affine) return;
  const { kernel, bias } = parameters;
  kernel.values = kernel.values.map((value) => value * affine.scale);
  bias.values = bias.values.map((value) => value * affine.scale + affine.shift);
  graph.absorb(conv, ...affine.steps);
}

/** x × clip(x + 3, 0, 6) ÷ 6 is x × hardSigmoid(x). */
function shortenHardSwish(graph: Graph, add: Node): void {
  const clip = graph.after(add, 'Clip');
  const multiply = graph.after(clip, 'Mul');
  const divide = graph.after(multiply, 'Div');
  if (add.opType !== 'Add' || graph.scalarOf(add) !== 3 || graph.scalarOf(divide) !== 6) return;
  add.opType = 'HardSigmoid';
  add.input = add.input.slice(0, 1);
  add.attribute = [{ name: 'alpha', type: onnx.AttributeProto.AttributeType.FLOAT, f: 1 / 6 }];
  graph.absorb(add, clip!);
  graph.absorb(multiply!, divide!);
}

/** So is conv(x × scale + shift), except that a shift must stay out of a padded border. */
function foldIntoNext(graph: Graph, node: Node): void {
  const affine = affineAfter(graph, node);
  const parameters = parametersOf(graph, graph.after(affine?.steps[1], 'Conv'));
  if (!affine || !parameters) return;
  const { kernel, bias } = parameters;
  const [multiply, add] = affine.steps;
  if (kernel.dims[2] === 1 && kernel.dims[3] === 1) {
    const inputs = kernel.dims[1]!;
    kernel.values.forEach((value, index) => {
      bias.values[Math.floor(index / inputs)]! += value * affine.shift;
    });
    graph.absorb(node, multiply, add);
  } else {
    graph.weights.get(add.input[1]!)!.values[0] = affine.shift / affine.scale;
    graph.absorb(node, multiply);
  }
  kernel.values = kernel.values.map((value) => value * affine.scale);
}

/** Rewrites the graph to compute the same in fewer steps. */
export function fuse(graph: Graph): void {
  for (const rewrite of [foldIntoPrevious, shortenHardSwish, foldIntoNext]) {
    for (const node of [...graph.nodes]) if (graph.nodes.includes(node)) rewrite(graph, node);
  }
}
