import account from './account';
import accountRefusals from './accountRefusals';
import bill from './bill';
import billRefusals from './billRefusals';
import clientRefusals from './clientRefusals';
import common from './common';
import editor from './editor';
import guest from './guest';
import inputRefusals from './inputRefusals';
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
  guest,
  common,
  account,
  editor,
  bill,
  scan,
};
