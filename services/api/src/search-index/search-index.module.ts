import { Module } from '@nestjs/common';
import { SearchIndexes } from './search-indexes';
import { Spelling } from './spelling';

@Module({ providers: [Spelling, SearchIndexes], exports: [SearchIndexes] })
export class SearchIndexModule {}
