import { useState } from 'react';

interface UndoHistory<Value> {
  canUndo: boolean;
  commitChange: (changed: Value) => void;
  undoChange: () => void;
}

/** Adds an undo history to a controlled `value`. */
export function useUndo<Value>(value: Value, onChange: (value: Value) => void): UndoHistory<Value> {
  const [previousValues, setPreviousValues] = useState<Value[]>([]);
  return {
    canUndo: previousValues.length > 0,
    commitChange(changed) {
      setPreviousValues([...previousValues, value]);
      onChange(changed);
    },
    undoChange() {
      setPreviousValues(previousValues.slice(0, -1));
      onChange(previousValues.at(-1) ?? value);
    },
  };
}
