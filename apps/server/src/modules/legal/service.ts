import type { LegalDocument, LegalDocumentName, LegalSection, Operator } from '@townlane/contract';

import type { Config } from '../../config';
import { PRIVACY_NOTICE } from './privacyNotice';
import { TERMS_OF_USE } from './termsOfUse';

const DOCUMENTS: Record<LegalDocumentName, LegalDocument> = {
  terms: TERMS_OF_USE,
  privacy: PRIVACY_NOTICE,
};

export function getOperator(config: Config): Operator {
  return {
    name: config.operatorName,
    address: config.operatorAddress ?? null,
    supportEmail: config.supportEmail ?? null,
  };
}

function buildOperatorSection(config: Config): LegalSection {
  const items = [`Operator: ${config.operatorName}`];
  if (config.operatorAddress) items.push(`Address: ${config.operatorAddress}`);
  if (config.supportEmail) items.push(`Support: ${config.supportEmail}`);
  items.push(`Account deletion without the app: ${config.publicUrl}/delete-account`);
  return {
    heading: 'Who we are',
    paragraphs: ['“We” means the operator, who runs Townlane and is responsible for your data.'],
    items,
  };
}

export function getLegalDocument(config: Config, name: LegalDocumentName): LegalDocument {
  const document = DOCUMENTS[name];
  return { ...document, sections: [...document.sections, buildOperatorSection(config)] };
}
