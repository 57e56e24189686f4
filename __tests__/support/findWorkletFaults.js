const path = require('node:path');
const { parseSync, traverse } = require('@babel/core');

/** The Babel plugin makes a worklet of each function passed to these. */
const WORKLET_CONSUMERS =
  /^(useAnimated\w+|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|scheduleOnUI)$/;
const WORKLET_LIBRARIES = ['react-native-reanimated', 'react-native-worklets'];
const CALLBACK_HOOKS = ['useCallback', 'useLatestCallback'];

const getCalleeName = node => node.callee?.name ?? '';

function isWorklet({ node, parent }) {
  return (
    node.body.directives?.some(({ value }) => value.value === 'worklet') ||
    WORKLET_CONSUMERS.test(getCalleeName(parent))
  );
}

function isPlainImportedFunction({ node, parent }, filePath) {
  const source = parent.source.value;
  if (WORKLET_LIBRARIES.includes(source)) {
    return false;
  }
  const importedModule = require(
    source.startsWith('.') ? path.resolve(filePath, '..', source) : source,
  );
  const value = node.imported
    ? importedModule[node.imported.name]
    : importedModule;
  return typeof value === 'function' && !value.__workletHash;
}

/** Returns false for props and parameters, whose values are not known statically. */
function isPlainFunction(binding, filePath) {
  if (binding.kind === 'module') {
    return isPlainImportedFunction(binding.path, filePath);
  }
  const value = binding.path.isVariableDeclarator()
    ? binding.path.get('init')
    : binding.path;
  return value.isFunction()
    ? !isWorklet(value)
    : value.isCallExpression() &&
        CALLBACK_HOOKS.includes(getCalleeName(value.node));
}

function findCaptureFault(reference, worklet, filePath) {
  const binding = reference.scope.getBinding(reference.node.name);
  if (!binding || binding.path.isDescendant(worklet)) {
    return null;
  }
  if (reference.node.start < worklet.node.body.start) {
    return 'is used in a default parameter, before the closure is unpacked';
  }
  if (
    binding.scope.getFunctionParent() ===
      worklet.parentPath.scope.getFunctionParent() &&
    binding.path.node.start > worklet.node.start
  ) {
    return 'is captured before it is defined';
  }
  const isScheduled =
    getCalleeName(reference.parent) === 'scheduleOnRN' && reference.key === 0;
  return !isScheduled && isPlainFunction(binding, filePath)
    ? 'is not a worklet'
    : null;
}

/** Lists the captures in `source`, the text of `filePath`, that would fail on the UI thread. */
export function findWorkletFaults(source, filePath) {
  const faults = [];
  const ast = parseSync(source, {
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  traverse(ast, {
    ReferencedIdentifier(reference) {
      const worklet = reference.findParent(
        ancestor => ancestor.isFunction() && isWorklet(ancestor),
      );
      const fault = worklet && findCaptureFault(reference, worklet, filePath);
      if (fault) {
        const { name, loc } = reference.node;
        faults.push(`${filePath}:${loc.start.line} ${name} ${fault}`);
      }
    },
  });
  return faults;
}
