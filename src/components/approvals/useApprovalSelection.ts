import { useState } from 'react';
import type { Schema } from '../../types/api';

interface ApprovalSelection {
  isActive: boolean;
  /** An item that leaves the list leaves the selection. */
  selectedApprovals: Schema<'Approval'>[];
  startSelection(): void;
  endSelection(): void;
  toggleApproval(id: string): void;
  selectAll(): void;
}

/** Selects at most `maxCount` of `approvals`. */
export function useApprovalSelection(approvals: Schema<'Approval'>[], maxCount: number): ApprovalSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectedApprovals = approvals.filter(approval => selectedIds?.includes(approval.id));

  function toggleApproval(id: string): void {
    const ids = selectedApprovals.map(approval => approval.id);
    setSelectedIds(
      ids.includes(id) ? ids.filter(selectedId => selectedId !== id) : [...ids, id].slice(0, maxCount),
    );
  }

  return {
    isActive: selectedIds !== null,
    selectedApprovals,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    toggleApproval,
    selectAll: () => setSelectedIds(approvals.slice(0, maxCount).map(approval => approval.id)),
  };
}
