document.currentScript.tiles = {"7-0-96":"H4sIAAAAAAACA5PSr2DiYslJzEvRaHAQEhViYmCQYFbi5TzDvCJdSsxago/dgF+KPTczLyo/P1eJSYMBAIgYLdUxAAAA"}
