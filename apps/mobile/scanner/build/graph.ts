import proto from 'onnx-proto';

export const { onnx } = proto;
export type Node = proto.onnx.INodeProto & { input: string[]; output: string[] };

export interface Weights {
  dims: number[];
  values: Float32Array;
}

const { FLOAT } = onnx.TensorProto.DataType;

export function tensorOf(
  name: string,
  dims: number[],
  values: Float32Array | Int8Array,
): proto.onnx.ITensorProto {
  const dataType = values instanceof Int8Array ? onnx.TensorProto.DataType.INT8 : FLOAT;
  return { name, dims, dataType, rawData: new Uint8Array(values.buffer) };
}

/** A model's operations, in order, with its float constants lifted out so that they can be changed. */
export class Graph {
  nodes: Node[] = [];
  readonly weights = new Map<string, Weights>();

  constructor(nodes: proto.onnx.INodeProto[]) {
    for (const node of nodes as Node[]) {
      const tensor = node.opType === 'Constant' ? node.attribute?.[0]?.t : undefined;
      if (tensor?.dataType !== FLOAT) {
        this.nodes.push(node);
        continue;
      }
      const values = tensor.rawData?.length
        ? new Float32Array(Uint8Array.from(tensor.rawData).buffer)
        : Float32Array.from(tensor.floatData ?? []);
      this.weights.set(node.output[0]!, { dims: (tensor.dims ?? []).map(Number), values });
    }
  }

  readersOf({ output }: Node): Node[] {
    return this.nodes.filter(({ input }) => input.includes(output[0]!));
  }

  /** The operation that takes this one's result, if there is just one and it is of this type. */
  after(node: Node | undefined, opType: string): Node | undefined {
    const readers = node ? this.readersOf(node) : [];
    return readers.length === 1 && readers[0]?.opType === opType ? readers[0] : undefined;
  }

  /** The single number that an operation adds, multiplies or divides by. */
  scalarOf(node: Node | undefined): number | undefined {
    const constants = node?.input.map((name) => this.weights.get(name)?.values);
    return constants?.find((values) => values?.length === 1)?.[0];
  }

  /** Removes the operations that follow `node`, whose result then stands for their last. */
  absorb(node: Node, ...followers: Node[]): void {
    node.output = followers.at(-1)!.output;
    this.nodes = this.nodes.filter((other) => !followers.includes(other));
  }
}
