import account from './account';
import accountRefusals from './accountRefusals';
import bill from './bill';
import billRefusals from './billRefusals';
import clientRefusals from './clientRefusals';
import breakdown from './breakdown';
import common from './common';
import editor from './editor';
import guest from './guest';
import host from './host';
import inputRefusals from './inputRefusals';
import pay from './pay';
import scan from './scan';
import serverRefusals from './serverRefusals';
import table from './table';

export default {
  refusal: {
    ...billRefusals,
    ...serverRefusals,
    ...accountRefusals,
    ...inputRefusals,
    ...clientRefusals,
  },
  table,
  pay,
  breakdown,
  host,
  guest,
  common,
  account,
  editor,
  bill,
  scan,
};
