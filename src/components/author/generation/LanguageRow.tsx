import { useState } from 'react';

import { ChoiceSheet } from '@/components/common/ChoiceSheet';
import { Input } from '@/components/common/Input';
import { ListRow } from '@/components/common/List';

const COMMON_LANGUAGES = [
  'English',
  'Spanish',
  'French',
  'German',
  'Portuguese',
  'Arabic',
  'Chinese',
  'Hindi',
];

export function LanguageRow({ language, onChange }: { language: string; onChange(language: string): void }) {
  const [isOpen, setIsOpen] = useState(false);
  const [typedLanguage, setTypedLanguage] = useState('');
  const languages = new Set([typedLanguage.trim() || language, ...COMMON_LANGUAGES]);
  return (
    <>
      <ListRow icon="language-outline" label="Language" value={language} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title="Language"
          choices={[...languages].map((name) => ({ value: name, label: name }))}
          value={language}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        >
          <Input
            label="Another language"
            placeholder="Type another language"
            icon="language-outline"
            value={typedLanguage}
            onChangeText={setTypedLanguage}
          />
        </ChoiceSheet>
      )}
    </>
  );
}
