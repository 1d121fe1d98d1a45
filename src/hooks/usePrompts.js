import { createContext, useContext } from 'react';

export const PromptsContext = createContext(null);

/**
 * - confirm({ title, message, action, keep, danger }) resolves with the answer
 * - offerPro(reason) resolves with whether the user now has Pro
 * - explainDenial() says how to grant a permission
 * - notify({ message, failed, retry }) shows a toast, and returns a function that withdraws it
 */
export const usePrompts = () => useContext(PromptsContext);

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  action: 'Discard',
  keep: 'Keep editing',
  danger: true,
};
