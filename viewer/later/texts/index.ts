import { usePageTexts } from '../../shell';
import { en } from './en';
import { ptBR } from './ptBR';

const TEXTS = { en, 'pt-BR': ptBR };

/** The page's texts, and those that came with the later script. */
export function useTexts() {
  const page = usePageTexts();
  return { ...page, t: { ...page.t, ...TEXTS[page.language] } };
}
