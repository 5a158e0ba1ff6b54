// On Node, WatermelonDB's SQLite adapter loads "better-sqlite3". package.json installs libsql under
// that name, because it has the same API and needs no compiler.
import Sqlite from 'better-sqlite3';

// libsql returns the whole row where better-sqlite3's `simple` option returns its only value.
const { pragma } = Sqlite.prototype;
Sqlite.prototype.pragma = function (source, options) {
  const result = pragma.call(this, source, options);
  return options?.simple ? result[source] : result;
};

export { Sqlite };
