#!/usr/bin/env node
import '../services/api/dist/cli.js';
