import { errorText, type Failure } from '@receipt-splitting/words';
import type { VNode } from 'preact';
import { Frame } from '../components/common/Frame';
import { Icon } from '../components/common/Icon';
import { useWords } from '../hooks/useWords';

const NOT_FOUND_HINT =
  'The link may be incomplete, or the host may have deleted the bill. Ask them to show you the code again.';

/** The link names no bill, or the server has a `problem` and cannot tell. */
export function NoBillScreen({ problem }: { problem?: Failure }): VNode {
  const words = useWords();
  return (
    <Frame title="Split the bill">
      <div role="alert" class="my-auto text-balance px-4 pb-20 text-center">
        <span class="mx-auto mb-5 grid size-20 place-items-center rounded-full bg-tint text-accent">
          <Icon name={problem ? 'warning' : 'receipt'} class="size-10" />
        </span>
        <h2 class="text-title font-semibold">
          {problem ? 'Can’t open the bill yet' : 'Bill not found'}
        </h2>
        <p class="mt-2 text-muted">{problem ? errorText(words, problem) : NOT_FOUND_HINT}</p>
      </div>
    </Frame>
  );
}
