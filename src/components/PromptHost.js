import { useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { PromptsContext } from '../hooks/usePrompts';
import { useServices } from '../hooks/useServices';
import ConfirmSheet from './ConfirmSheet';
import Notice from './Notice';
import OverlayHost from './OverlayHost';
import ProSheet from './ProSheet';

const DENIAL = {
  title: 'Permission needed',
  message:
    "Haulnote isn't allowed to use the camera or your photos. Allow it in the phone's settings. You can still add a photo or document with Files.",
  action: 'Open settings',
  keep: 'Not now',
};

/** Provides `usePrompts`, and draws its sheets and toasts. */
export default function PromptHost({ children }) {
  const { pickers } = useServices();
  const locked = useSelector((state) => state.lock.locked);
  const [question, setQuestion] = useState(null);
  const [notice, setNotice] = useState(null);
  const answerOpenQuestion = useRef(null);

  // Unlocking leads to the Dashboard, where the question would make no sense.
  useEffect(() => {
    if (locked) answerOpenQuestion.current?.(false);
  }, [locked]);

  const prompts = useMemo(() => {
    const ask = (Question, props) =>
      new Promise((resolve) => {
        answerOpenQuestion.current?.(false);
        const onAnswer = (answer) => {
          setQuestion((open) => (open?.props.onAnswer === onAnswer ? null : open));
          resolve(answer);
        };
        answerOpenQuestion.current = onAnswer;
        setQuestion(<Question {...props} onAnswer={onAnswer} />);
      });

    function notify(content) {
      const onClose = () => setNotice((shown) => (shown?.onClose === onClose ? null : shown));
      setNotice({ ...content, onClose });
      return onClose;
    }

    return {
      notify,
      confirm: (props) => ask(ConfirmSheet, props),
      offerPro: (reason) => ask(ProSheet, { reason }),
      async explainDenial() {
        if (!(await ask(ConfirmSheet, DENIAL))) return;
        const message = "Open the phone's settings and choose Haulnote.";
        await pickers.openSettings().catch(() => notify({ message, failed: true }));
      },
    };
  }, [pickers]);

  return (
    <PromptsContext value={prompts}>
      <OverlayHost>
        {children}
        {question}
      </OverlayHost>
      {notice && !locked && <Notice {...notice} />}
    </PromptsContext>
  );
}
