import { OperationNodeTransformer, RawNode, DataTypeNode, type ColumnDefinitionNode, type KyselyPlugin } from 'kysely';

class CollateText extends OperationNodeTransformer {
  protected override transformColumnDefinition(node: ColumnDefinitionNode): ColumnDefinitionNode {
    const isText = DataTypeNode.is(node.dataType) && node.dataType.dataType === 'text';
    return isText ? { ...node, dataType: RawNode.createWithSql('text collate "C"') } : node;
  }
}

/** Makes PostgreSQL compare new text columns byte by byte, as SQLite does, whatever the database's language. */
export const byteOrderedText: KyselyPlugin = {
  transformQuery: ({ node }) => new CollateText().transformNode(node),
  transformResult: async ({ result }) => result,
};
