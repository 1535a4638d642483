import { fuse } from './fuse';
import { Graph, onnx, tensorOf, type Node, type Weights } from './graph';

/** Smaller tensors would save little, and are the more sensitive to rounding. */
const ROUNDED_FROM = 4096;

/** One byte a weight, and a scale for each output channel along `axis`. */
function quantise({ dims, values }: Weights, axis: number) {
  const channels = dims[axis]!;
  const stride = dims.slice(axis + 1).reduce((product, size) => product * size, 1);
  const channelOf = (index: number): number => Math.floor(index / stride) % channels;
  const scales = new Float32Array(channels);
  values.forEach((value, index) => {
    scales[channelOf(index)] = Math.max(scales[channelOf(index)]!, Math.abs(value) / 127);
  });
  const bytes = Int8Array.from(values, (value, index) =>
    Math.round(value / scales[channelOf(index)]!),
  );
  return { bytes, scales, scaleDims: dims.map((size, at) => (at === axis ? size : 1)) };
}

/** The runtime does these two steps once, as it loads the model, and then computes in floats. */
function restoringNodes(name: string): Node[] {
  const to = { name: 'to', type: onnx.AttributeProto.AttributeType.INT };
  return [
    {
      opType: 'Cast',
      input: [`${name}.bytes`],
      output: [`${name}.whole`],
      attribute: [{ ...to, i: onnx.TensorProto.DataType.FLOAT }],
    },
    { opType: 'Mul', input: [`${name}.whole`, `${name}.scales`], output: [name] },
  ];
}

/** Gives a PP-OCRv4 model at under a third of its size, with fewer steps to run. */
export function slim(file: Uint8Array): Uint8Array {
  const model = onnx.ModelProto.decode(file);
  const graph = new Graph(model.graph!.node!);
  fuse(graph);

  const initializer = [];
  const restoring: Node[] = [];
  for (const [name, weights] of graph.weights) {
    const reader = graph.nodes.find(({ input }) => input.includes(name));
    if (!reader) continue;
    if (weights.values.length < ROUNDED_FROM) {
      initializer.push(tensorOf(name, weights.dims, weights.values));
      continue;
    }
    const { bytes, scales, scaleDims } = quantise(weights, reader.opType === 'MatMul' ? 1 : 0);
    initializer.push(
      tensorOf(`${name}.bytes`, weights.dims, bytes),
      tensorOf(`${name}.scales`, scaleDims, scales),
    );
    restoring.push(...restoringNodes(name));
  }
  model.graph = {
    ...model.graph,
    initializer,
    node: [...restoring, ...graph.nodes],
    valueInfo: [],
  };
  return onnx.ModelProto.encode(model).finish();
}
