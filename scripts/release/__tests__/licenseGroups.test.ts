import { groupLicenseNotices, type LicenseNotice, parseLicenseFile } from "../licenseGroups";

const createNotice = (name: string, text: string | null): LicenseNotice => ({
  name,
  license: "MIT",
  copyright: `Copyright (c) ${name}`,
  text,
});

describe("parseLicenseFile", () => {
  test("separates each copyright line from the terms", () => {
    expect(parseLicenseFile("MIT License\n\nCopyright (c) A\nCopyright 2020 B\n\nTerms.\n")).toEqual({
      copyright: "Copyright (c) A\nCopyright 2020 B",
      text: "Terms.",
    });
  });

  test("joins the lines of a paragraph", () => {
    expect(parseLicenseFile("One\ntwo.\n\nThree.").text).toBe("One two.\n\nThree.");
  });
});

describe("groupLicenseNotices", () => {
  test("lists a text once when its copies differ in punctuation", () => {
    const groups = groupLicenseNotices([createNotice("a", '"AS IS"'), createNotice("b", "'AS IS'")]);
    expect(groups.map((group) => group.packages.length)).toEqual([2]);
  });

  test("keeps different texts of one license apart", () => {
    expect(groupLicenseNotices([createNotice("a", "One"), createNotice("b", "Two")])).toHaveLength(2);
  });

  test("gives a package without a license file the text of its license", () => {
    const [group] = groupLicenseNotices([createNotice("a", null), createNotice("b", "Terms")]);
    expect(group).toMatchObject({ text: "Terms", packages: [{ name: "a" }, { name: "b" }] });
  });

  test("throws if no package has the text of a license", () => {
    expect(() => groupLicenseNotices([createNotice("a", null)])).toThrow("Package a has no license file");
  });
});
