document.currentScript.tiles = {}
