import { useState } from 'react';
import ToolButton from './ToolButton';
import ToolRow from './ToolRow';

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

export default function ToolChoice({ label, options, initial, onChange }) {
  const [chosen, setChosen] = useState(initial);

  function choose(option) {
    setChosen(option);
    onChange(option);
  }

  return (
    <ToolRow role="radiogroup" label={capitalised(label)}>
      {options.map((option) => (
        <ToolButton
          key={option}
          label={capitalised(option)}
          checked={option === chosen}
          onPress={() => choose(option)}
        />
      ))}
    </ToolRow>
  );
}
