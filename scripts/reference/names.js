const LEGAL_SUFFIX =
  /[\s,]+(inc|llc|ltd|limited|plc|corp|corporation|co|gmbh|kg|ag|ab|bv|b\.v|nv|n\.v|s\.?a|s\.?l|s\.?r\.?l|s\.?p\.?a|pty|pvt|ltda|de c\.?v|&)\.?$/i

/** An airline's name without remarks in parentheses and legal forms such as `Pty Ltd`. */
export function getTradingName(name) {
  const shorterName = name
    .replace(/\s*\(.*?\)/g, '')
    .trim()
    .replace(LEGAL_SUFFIX, '')
  return shorterName === name ? name : getTradingName(shorterName)
}

/** The first name of a locality such as `Paris (Orly, Val-de-Marne)` or `Tampere / Pirkkala`. */
export function getCityName(locality) {
  return locality.split(/[,(/]/)[0].trim()
}

/** Splits `PIPER PA-25 Pawnee` into `Piper PA-25 Pawnee` and the short name `PA-25 Pawnee`. */
export function getTypeNames(description) {
  const [, manufacturer, model] = description.trim().match(/^((?:[A-Z][A-Z.&'-]+ )*)(.*)$/)
  // Words of up to three letters are acronyms, such as PZL.
  const capitalized = manufacturer.replace(/(MC)?([A-Z])([A-Z]{3,})/g, (_, prefix, first, rest) => {
    return (prefix ? 'Mc' : '') + first + rest.toLowerCase()
  })
  const name = capitalized + model
  return { name, shortName: /^\d/.test(model) ? name : model }
}
