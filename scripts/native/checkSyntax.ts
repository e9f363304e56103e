import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import type { Checkout } from './Checkout.ts';

registerDynamicLanguage({ kotlin, swift });

/** Tree-sitter never throws: it marks what it skipped, and invents empty tokens for what it missed. */
function firstFault(node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return node;
  return node.children().values().map(firstFault).find(Boolean);
}

function parseCode(language: string, source: string): void {
  const fault = firstFault(parse(language, source).root());
  if (fault) throw new Error(`syntax error at line ${fault.range().start.line + 1}`);
}

function parseXml(source: string): void {
  const result = XMLValidator.validate(source);
  if (result !== true) throw new Error(`line ${result.err.line}: ${result.err.msg}`);
}

const PARSERS: Record<string, (source: string) => unknown> = {
  'ios/**/*.swift': (source) => parseCode('swift', source),
  'android/**/*.kt': (source) => parseCode('kotlin', source),
  '{ios,android}/**/*.{xml,xcscheme,plist,entitlements,xcprivacy}': parseXml,
  'ios/**/*.{plist,entitlements,xcprivacy}': (source) => parsePlist(source),
  'ios/**/Contents.json': (source) => JSON.parse(source),
};

/** Syntax only: without the platforms' SDKs, nothing here knows a type. */
export function checkSyntax(checkout: Checkout): void {
  for (const [pattern, parseFile] of Object.entries(PARSERS)) {
    const files = checkout.find(pattern);
    assert.ok(files.length > 0, `No file matches ${pattern}`);
    for (const file of files) {
      try {
        parseFile(checkout.read(file));
      } catch (error) {
        throw new Error(`${file}: ${(error as Error).message}`, { cause: error });
      }
    }
  }
}
