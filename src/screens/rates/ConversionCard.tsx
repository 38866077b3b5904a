import type { ReactElement } from 'react';
import type { Transaction } from '../../domain/records/schemas';

export function ConversionCard(_props: { transaction: Transaction }): ReactElement | null {
  return null;
}
