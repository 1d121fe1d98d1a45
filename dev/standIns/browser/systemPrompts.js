const listeners = new Set();
let current = null;

function show(prompt) {
  current = prompt;
  listeners.forEach((listener) => listener());
}

/** What the phone's system would put in front of the app. SystemPrompt draws it. */
export const systemPrompts = {
  current: () => current,

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** Resolves with the chosen answer, or with null when a later prompt takes its place. */
  ask({ title, text, answers }) {
    current?.answer(null);
    return new Promise((resolve) => {
      function answer(chosen) {
        show(null);
        resolve(chosen);
      }
      show({ title, text, answers, answer });
    });
  },
};
