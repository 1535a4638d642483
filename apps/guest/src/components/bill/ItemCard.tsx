import type { LiveBill } from '@receipt-splitting/client';
import type { ItemRow, RowAlert } from '@receipt-splitting/client/table';
import { Fragment, type VNode } from 'preact';
import { useWords } from '../../hooks/useWords';
import { memo } from '../common/memo';
import { ChoiceButton, Stepper } from '../common/Stepper';
import { RowAlertCover } from './RowAlertCover';

interface Props {
  row: ItemRow;
  alert: RowAlert | undefined;
  slow: boolean;
  unsaved: boolean;
  offline: boolean;
  live: LiveBill;
  onOpen: (itemId: string) => void;
}

function claimersOf({ chips, more, vacancy }: ItemRow): VNode {
  return (
    <span class="item-claimers">
      {vacancy}
      {chips.map(({ id, stem, suffix, initials, colorIndex }) => (
        <Fragment key={id}>
          <span class="claimer" data-initials={initials} data-color={colorIndex}>
            {stem}
          </span>
          {suffix && <span class="claimer-suffix">{suffix}</span>}
        </Fragment>
      ))}
      {/* A keyboard reaches the same sheet through the row's options. */}
      {more && <span data-opens>{more}</span>}
    </span>
  );
}

/** Claims change only lines whose height is fixed, so no row ever moves. */
export const ItemCard = memo(function Card(props: Props) {
  const { row, alert, slow, unsaved, offline, live, onOpen } = props;
  const words = useWords();
  const acting = { held: slow || offline, onRun: live.run };
  const tap = !acting.held && row.tap;
  const controls = row.units?.controls;
  const notSaved = unsaved && words.say('table.row.notSaved');
  const aboutId = `about-${row.id}`;

  function press({ target }: MouseEvent): void {
    if ((target as Element).hasAttribute('data-opens')) onOpen(row.id);
    else if (tap) void live.run(tap);
  }

  return (
    <li class="item">
      <button
        type="button"
        role="checkbox"
        class="item-toggle"
        data-item={row.id}
        data-mark={slow ? 'slow' : (row.mark ?? undefined)}
        aria-label={row.name}
        aria-describedby={aboutId}
        aria-checked={row.mine}
        aria-disabled={!tap}
        aria-busy={slow}
        onClick={press}
      >
        <span class="item-line">
          <bdi>{row.title}</bdi>
          <b>{row.price}</b>
        </span>
        {row.note && <span class="item-note">{row.note}</span>}
        <span class="item-claims">
          {claimersOf(row)}
          <span class={unsaved || row.overcounted ? 'item-remark item-warning' : 'item-remark'}>
            {notSaved || row.remark}
          </span>
        </span>
        {row.units && <span class="item-band">{!controls && row.units.hint}</span>}
      </button>
      <span id={aboutId} hidden>
        {notSaved ? `${notSaved}. ${row.description}` : row.description}
      </span>
      {controls && (
        <div class="item-controls">
          <Stepper stepper={controls.stepper} {...acting} />
          <ChoiceButton choice={controls.all} {...acting} />
          <ChoiceButton choice={controls.shared} {...acting} />
        </div>
      )}
      {alert ? (
        <RowAlertCover
          title={row.title}
          alert={alert}
          {...acting}
          onDismiss={() => live.dismiss(row.id)}
        />
      ) : (
        (row.tap || row.chips.length > 0) && (
          <button
            type="button"
            class="item-options"
            aria-label={words.say('table.row.options', { name: row.name })}
            onClick={() => onOpen(row.id)}
          />
        )
      )}
    </li>
  );
});
