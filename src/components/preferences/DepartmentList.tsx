import type { ReactElement } from 'react';
import type { Department } from '../../../core/taxonomy';
import { DEPARTMENT_LABELS } from '../../utils/format/labels';
import { RadioList } from '../controls/RadioList';

interface Props {
  value: Department | undefined;
  onChange: (department: Department) => void;
}

const OPTIONS: readonly Department[] = ['women', 'men', 'all'];

export function DepartmentList(props: Props): ReactElement {
  return (
    <RadioList
      label="Department"
      options={OPTIONS}
      describe={(option) => ({ name: DEPARTMENT_LABELS[option] })}
      {...props}
    />
  );
}
